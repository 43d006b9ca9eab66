import json
from pathlib import Path

import pytest

SITE_DIRECTORY = Path(__file__).parents[3] / "dev" / "site"
SITE_SETTINGS = json.loads((SITE_DIRECTORY / "site.json").read_text())
FILES_BY_KIND = {
    "contacts": [SITE_DIRECTORY / "contacts.csv"],
    "map-points": [SITE_DIRECTORY / "map-points.csv"],
    "site-plan": [SITE_DIRECTORY / "site-plan.geojson"],
    "plans": sorted(SITE_DIRECTORY.glob("plans/*.md")),
    "resources": [SITE_DIRECTORY / "resources.csv"],
    "roster": [SITE_DIRECTORY / "roster.csv"],
}


@pytest.mark.parametrize("kind", FILES_BY_KIND)
async def test_importing_the_sample_again_changes_nothing(administrator, run_command, kind):
    await administrator.put("/console/site", json=SITE_SETTINGS)
    await run_command("import", kind, *FILES_BY_KIND[kind])
    expected = (await administrator.get(f"/console/{kind}")).raise_for_status().json()

    result = await run_command("import", kind, *FILES_BY_KIND[kind])

    assert result.stdout.startswith(f"{kind}: 0 added, 0 updated, 0 withdrawn")
    assert (await administrator.get(f"/console/{kind}")).json() == expected
