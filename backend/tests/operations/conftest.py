from tests.deliveries.fixtures import *  # noqa: F403
