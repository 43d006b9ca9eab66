from safety_alert.jobs.periodic_job import PeriodicJob

JOBS: list[PeriodicJob] = []
