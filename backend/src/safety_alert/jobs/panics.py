from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.panic_states import escalate_unacknowledged_panics
from safety_alert.services.pings import delete_expired_positions

JOBS = [
    PeriodicJob(escalate_unacknowledged_panics, interval_seconds=1),
    PeriodicJob(delete_expired_positions, interval_seconds=60),
]
