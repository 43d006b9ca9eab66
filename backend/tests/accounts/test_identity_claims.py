import pytest

with_required_domain = pytest.mark.parametrize(
    "environment_overrides", [{"OIDC_REQUIRED_CLAIM": "hd=example.com"}]
)
with_group_roles = pytest.mark.parametrize(
    "environment_overrides",
    [{"OIDC_DISPATCHER_GROUPS": "day-shift, night-shift", "OIDC_ADMINISTRATOR_GROUPS": "safety"}],
)


@pytest.fixture
def sign_in_user(post_grant, provider):
    async def sign_in_user(**claims):
        provider.claim_overrides = claims
        return (await post_grant()).json()["user"]

    return sign_in_user


@pytest.mark.parametrize(
    ("claims", "field", "expected"),
    [
        ({}, "email", "mei.chen@example.com"),
        ({"email": None}, "email", None),
        ({"email_verified": False}, "email", None),
        ({"name": None, "given_name": "Mei", "family_name": "Li"}, "displayName", "Mei Li"),
        ({"name": None, "email": None}, "displayName", "subject-1"),
        ({"phone_number": "+44 7700 900106"}, "phone", "+447700900106"),
        ({"phone_number": "unknown"}, "phone", None),
    ],
)
async def test_profile_is_read_from_the_claims(sign_in_user, claims, field, expected):
    assert (await sign_in_user(**claims))[field] == expected


async def test_changed_email_updates_the_same_user(sign_in_user):
    user = await sign_in_user()

    assert await sign_in_user(email="new@example.com") == {**user, "email": "new@example.com"}


async def test_same_email_with_another_subject_is_another_user(sign_in_user):
    assert (await sign_in_user())["id"] != (await sign_in_user(sub="subject-2"))["id"]


@with_required_domain
@pytest.mark.parametrize(
    ("domain", "expected_status"), [("example.com", 200), ("sub.example.com", 403), (None, 403)]
)
async def test_required_claim_must_match(post_grant, provider, domain, expected_status):
    provider.claim_overrides = {"hd": domain}

    assert (await post_grant()).status_code == expected_status


@with_group_roles
@pytest.mark.parametrize(
    ("groups", "expected_roles"),
    [
        (["canteen"], ["employee"]),
        (["canteen", "night-shift"], ["dispatcher", "employee"]),
        ("safety", ["administrator", "employee"]),
    ],
)
async def test_groups_map_to_roles(sign_in_user, groups, expected_roles):
    assert (await sign_in_user(groups=groups))["roles"] == expected_roles


@with_group_roles
async def test_sign_in_removes_the_role_of_a_former_group(sign_in_user):
    await sign_in_user(groups=["safety"])

    assert (await sign_in_user())["roles"] == ["employee"]


async def test_sign_in_keeps_a_granted_role(sign_in_user, run_command):
    await run_command("grant-role", (await sign_in_user())["id"], "dispatcher")

    assert "dispatcher" in (await sign_in_user())["roles"]
