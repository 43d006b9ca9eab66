from safety_alert.config import Settings

# One process of each nginx pool. Starting processes is most of the cost of these tests.
SERVER_NAMES = ["priority", "sockets-1", "api-1"]


def build_settings(variables):
    return Settings(**{name.lower(): value for name, value in variables.items()})
