import pytest

from tests.content.samples import SITE


async def test_unconfigured_site_has_no_phone_or_position(anonymous_caller):
    site = (await anonymous_caller.get("/site")).json()

    assert (site["securityPhone"], site["lat"], site["lng"]) == (None, None, None)


async def test_security_phone_is_public_while_the_identity_provider_is_down(
    administrator, anonymous_caller
):
    await administrator.put("/console/site", json=SITE)

    site = (await anonymous_caller.get("/site")).json()

    assert (site["securityPhone"], site["sso"]) == ("+441632960100", None)


async def test_on_call_addresses_are_not_public(administrator, anonymous_caller):
    await administrator.put("/console/site", json={**SITE, "onCallEmails": ["duty@example.com"]})

    assert "duty@example.com" not in (await anonymous_caller.get("/site")).text


async def test_omitted_setting_keeps_its_value(administrator):
    await administrator.put("/console/site", json={**SITE, "onCallEmails": ["duty@example.com"]})

    await administrator.put("/console/site", json=SITE)

    assert (await administrator.get("/console/site")).json()["onCallEmails"] == ["duty@example.com"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("securityPhone", "the gatehouse"),
        ("securityPhone", "01632 960100 ext. 4"),
        ("phoneRegion", "UK"),
        ("timeZone", "London"),
        ("onCallEmails", ["duty"]),
    ],
)
async def test_invalid_setting_is_refused_by_name(administrator, field, value):
    response = await administrator.put("/console/site", json={**SITE, field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field)
