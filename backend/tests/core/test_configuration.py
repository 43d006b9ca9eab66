import pytest


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///safety.db"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "too-short"),
        ("PUBLIC_BASE_URL", "http://safety.example.com"),
        ("PUBLIC_BASE_URL", "safety.example.com"),
        ("OIDC_ISSUER", "http://login.example.com"),
        ("OIDC_CLIENT_ID", ""),
        ("OIDC_REDIRECT_URIS", ","),
        ("UPLOAD_DIRECTORY", ""),
    ],
)
async def test_serve_names_a_missing_or_unsafe_setting(run_command, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    result = await run_command("serve")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"error: {name}: ")


async def test_configuration_error_omits_the_secret(run_command, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "too-short")

    result = await run_command("serve")

    assert "too-short" not in result.output


async def test_unreachable_database_gives_one_line(run_command, monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/safety")

    result = await run_command("migrate")

    [line] = result.stderr.splitlines()
    assert line.startswith("error: DATABASE_URL: ")


async def test_serve_refuses_an_unmigrated_database(
    run_command, monkeypatch, unmigrated_database_url
):
    monkeypatch.setenv("DATABASE_URL", unmigrated_database_url)

    result = await run_command("serve")

    assert "run `safety-alert migrate`" in result.stderr
