from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.timers import expire_overdue_timers

JOBS = [PeriodicJob(expire_overdue_timers, interval_seconds=1)]
