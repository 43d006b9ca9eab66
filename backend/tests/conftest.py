pytest_plugins = [
    "tests.support.database",
    "tests.support.application",
    "tests.support.callers",
    "tests.support.sockets",
    "tests.support.outbox",
    "tests.support.phone",
    "tests.support.statements",
]
