import pytest

from tests.content.samples import SITE


@pytest.fixture
async def import_file(administrator, run_command, tmp_path):
    """Configures the site. The function writes `content` to a file and imports it."""
    await administrator.put("/console/site", json=SITE)

    async def import_file(kind, content, *options, name="export.csv"):
        path = tmp_path / name
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return await run_command("import", kind, path, *options)

    return import_file
