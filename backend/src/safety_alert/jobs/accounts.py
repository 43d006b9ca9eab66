from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.sessions import delete_expired_sessions

JOBS = [PeriodicJob(delete_expired_sessions, interval_seconds=60)]
