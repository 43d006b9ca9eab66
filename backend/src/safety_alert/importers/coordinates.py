import re

from safety_alert.importers.records import InvalidFieldError

NUMBER = r"(?:\d+(?:\.\d*)?|\.\d+)"
COORDINATE_PATTERN = re.compile(
    rf"""
    (?P<prefix>[-+NSEW]?) \s*
    (?P<degrees>{NUMBER}(?:E[-+]\d\d?)?) \s*
    (?: [°º] \s*
        (?: (?P<minutes>{NUMBER}) \s* ['’\N{{PRIME}}] \s* )?
        (?: (?P<seconds>{NUMBER}) \s* ["”\N{{DOUBLE PRIME}}] \s* )?
    )?
    (?P<suffix>[NSEW]?)
    """,
    re.VERBOSE,
)
SIGNS_BY_FIELD = {
    "lat": {"": 1, "+": 1, "-": -1, "N": 1, "S": -1},
    "lng": {"": 1, "+": 1, "-": -1, "E": 1, "W": -1},
}


def parse_coordinate(field_name: str, text: str | None) -> float:
    """Parse `lat` or `lng` in decimal degrees, or in degrees, minutes and seconds."""
    if text is None:
        raise InvalidFieldError(field_name, "is empty, but the other coordinate is not")
    match = COORDINATE_PATTERN.fullmatch(
        text.upper().replace(",", ".").replace("\N{MINUS SIGN}", "-")
    )
    if match is not None:
        sign = SIGNS_BY_FIELD[field_name].get(match["prefix"] + match["suffix"])
        minutes, seconds = float(match["minutes"] or 0), float(match["seconds"] or 0)
        if sign is not None and minutes < 60 and seconds < 60:
            return sign * (float(match["degrees"]) + minutes / 60 + seconds / 3600)
    raise InvalidFieldError(field_name, f'"{text}" is not a coordinate such as 52.2053')
