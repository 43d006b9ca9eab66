import pytest

from tests.content.samples import build_png, fetch_items


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("# **Fire** plan\r\n\r\nLeave.\r\n", ("Fire plan", "Leave.")),
        ("#\u00a0Fire plan\nLeave.", ("Fire plan", "Leave.")),
        ("Fire plan\n===\nLeave.", ("Fire plan", "Leave.")),
        ('---\ntitle: "Fire plan"\n---\nLeave.', ("Fire plan", "Leave.")),
        ("### Small fires\nLeave.", ("Fire safety", "### Small fires\nLeave.")),
    ],
)
async def test_title_comes_from_the_document_or_its_name(import_file, employee, content, expected):
    await import_file("plans", content, name="fire-safety.md")

    [plan] = await fetch_items(employee, "/plans")
    assert (plan["title"], plan["body"]) == expected


async def test_edited_file_is_the_next_version_of_its_plan(import_file, employee):
    await import_file("plans", "# Fire\nLeave.", name="fire.md")

    await import_file("plans", "# Evacuation\nLeave now.", name="fire.md")

    [plan] = await fetch_items(employee, "/plans")
    assert (plan["title"], plan["version"]) == ("Evacuation", 2)


async def test_files_of_the_same_name_can_be_different_plans(import_file, count_rows):
    await import_file("plans", "# Fire\nLeave.", name="fire/index.md")

    await import_file("plans", "# Lockdown\nHide.", name="lockdown/index.md")

    assert count_rows("plans") == 2


async def test_changed_image_is_the_next_version(import_file, employee, tmp_path):
    for size in [(4, 3), (8, 6)]:
        (tmp_path / "exit routes.png").write_bytes(build_png(size))
        await import_file("plans", "![Exits](exit%20routes.png)", name="fire.md")

    [plan] = await fetch_items(employee, "/plans")
    assert (plan["version"], plan["images"][0]["width"]) == (2, 8)


async def test_missing_image_is_refused(import_file):
    result = await import_file("plans", "![Exits](exits.png)", name="fire.md")

    assert 'fire.md, body: image "exits.png" is not a file' in result.stderr


async def test_image_outside_the_plan_directory_is_refused(import_file, tmp_path):
    (tmp_path / "private.png").write_bytes(build_png())

    result = await import_file("plans", "![Exits](../private.png)", name="plans/fire.md")

    assert 'image "../private.png" is outside' in result.stderr
