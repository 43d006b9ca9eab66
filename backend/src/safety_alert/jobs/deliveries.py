from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.deliveries import fail_expired_deliveries, purge_deliveries

JOBS = [
    PeriodicJob(fail_expired_deliveries, interval_seconds=10),
    PeriodicJob(purge_deliveries, interval_seconds=60),
]
