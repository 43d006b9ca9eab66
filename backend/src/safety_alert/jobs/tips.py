from safety_alert.jobs.periodic_job import PeriodicJob
from safety_alert.services.tip_photos import delete_orphaned_photos

JOBS = [PeriodicJob(delete_orphaned_photos, interval_seconds=600)]
