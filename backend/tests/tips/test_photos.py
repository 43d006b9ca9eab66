from io import BytesIO

import pytest
from PIL import ExifTags, Image

from safety_alert.services import tip_submission
from tests.tips.tip_requests import (
    ANONYMOUS,
    LOOKUP_TOKEN,
    OTHER_LOOKUP_TOKEN,
    create_tip,
    encode_image,
    list_stored_files,
    post_tip,
)


@pytest.fixture
def failing_commit(database):
    """A deferred constraint that no tip satisfies fails the COMMIT itself."""
    database.execute(
        "ALTER TABLE tips ADD CONSTRAINT fail_commit FOREIGN KEY (id) REFERENCES users"
        " DEFERRABLE INITIALLY DEFERRED"
    )
    yield
    database.execute("ALTER TABLE tips DROP CONSTRAINT fail_commit")


@pytest.fixture
def interrupted_cleanup(monkeypatch):
    """Leaves the files as a process that crashed before its cleanup would."""

    async def skip_reconciliation(*_arguments):
        pass

    monkeypatch.setattr(tip_submission, "reconcile_photos", skip_reconciliation)


async def upload_and_download(employee, photo):
    tip = await create_tip(employee, [photo])
    return Image.open(BytesIO((await employee.get(tip["photoUrls"][0])).content))


async def test_photo_is_stored_upright(employee):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_download(employee, encode_image((64, 48), exif=exif))

    assert image.size == (48, 64)


async def test_malformed_exif_tag_does_not_refuse_the_photo(employee):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "not a number"
    # Relabels the text as a tag whose value must be rational.
    photo = encode_image((64, 48), exif=exif).replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.YResolution.to_bytes(2), 1
    )

    assert (await upload_and_download(employee, photo)).size == (48, 64)


async def test_large_photo_is_scaled_down(employee):
    assert (await upload_and_download(employee, encode_image((5120, 1000)))).size == (2560, 500)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
async def test_other_colour_modes_become_rgb(employee, mode):
    assert (await upload_and_download(employee, encode_image(mode=mode))).mode == "RGB"


async def test_encoding_holds_no_database_connection(employee, runtime, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return encode_image()

    monkeypatch.setattr(tip_submission, "reencode_photo", record_connection_count)
    await create_tip(employee, [encode_image()])

    assert connection_counts == [0]


async def test_photo_is_hidden_from_another_employee(employee, other_employee):
    tip = await create_tip(employee, [encode_image()])

    assert (await other_employee.get(tip["photoUrls"][0])).status_code == 404


async def test_own_tip_gives_no_access_to_photos_of_another(employee, other_employee):
    tip = await create_tip(employee, [encode_image()])
    other_tip = await create_tip(other_employee)

    response = await other_employee.get(tip["photoUrls"][0].replace(tip["id"], other_tip["id"]))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        ({"X-Lookup-Token": LOOKUP_TOKEN}, 200),
        ({"X-Lookup-Token": OTHER_LOOKUP_TOKEN}, 404),
        ({}, 404),
    ],
)
async def test_anonymous_photo_needs_the_lookup_token(employee, headers, expected_status):
    tip = await create_tip(employee, [encode_image()], **ANONYMOUS)

    assert (await employee.get(tip["photoUrls"][0], headers=headers)).status_code == expected_status


async def test_staff_can_download_a_photo(employee, dispatcher):
    await create_tip(employee, [encode_image()], **ANONYMOUS)
    [tip] = (await dispatcher.get("/console/tips")).json()["items"]

    response = await dispatcher.get(tip["photoUrls"][0])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_leaves_no_file(employee, settings):
    response = await post_tip(employee, [encode_image()])

    assert response.status_code == 500
    assert list_stored_files(settings) == []


@pytest.mark.usefixtures("failing_commit", "interrupted_cleanup")
@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
async def test_job_deletes_an_orphan_after_an_hour(
    employee, settings, clock, run_jobs, age_minutes, is_kept
):
    await post_tip(employee, [encode_image()])

    clock.advance_time(minutes=age_minutes)
    await run_jobs()

    assert bool(list_stored_files(settings)) is is_kept


@pytest.mark.usefixtures("interrupted_cleanup")
async def test_job_keeps_the_photo_of_a_committed_tip(employee, settings, clock, run_jobs):
    await create_tip(employee, [encode_image()])

    clock.advance_time(hours=2)
    await run_jobs()

    assert [path.suffix for path in list_stored_files(settings)] == [".jpg"]


async def test_job_keeps_photos_that_a_restored_database_lacks(
    employee, settings, database, clock, run_jobs
):
    await create_tip(employee, [encode_image()])
    database.execute("DELETE FROM tips")

    clock.advance_time(hours=2)
    await run_jobs()

    assert len(list_stored_files(settings)) == 1
