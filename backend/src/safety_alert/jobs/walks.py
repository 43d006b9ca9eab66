from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.walk_states import expire_overdue_walks

JOBS = [PeriodicJob(expire_overdue_walks, interval_seconds=2)]
