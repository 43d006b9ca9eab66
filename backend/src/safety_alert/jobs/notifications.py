from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.notifications import report_expired_notifications

JOBS = [PeriodicJob(report_expired_notifications, interval_seconds=5)]
