"""A PostgreSQL cluster that a test may crash."""

import os
import shutil
import signal
import subprocess
import time
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from deploy.local_stack import START_TIMEOUT_SECONDS, reserve_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


@contextmanager
def run_postgres_cluster(log_path):
    # CLUSTER_USER cannot enter pytest's temporary directories.
    with (
        TemporaryDirectory(prefix="safety-alert-cluster-") as data_directory,
        reserve_port() as reservation,
    ):
        cluster = PostgresCluster(data_directory, reservation.getsockname()[1], log_path)
        cluster.initialize_directory()
        try:
            cluster.start_server()
            yield cluster
        finally:
            cluster.crash_server()


class PostgresCluster:
    def __init__(self, data_directory, port, log_path):
        self._port = port
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        self._data_directory = data_directory
        self._log_path = log_path
        self._binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True)

    def initialize_directory(self):
        if CLUSTER_USER:
            shutil.chown(self._data_directory, CLUSTER_USER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        if self._start_program("initdb", *options, "--no-sync").wait() != 0:
            raise RuntimeError(f"initdb failed:\n{self._log_path.read_text()}")

    def start_server(self):
        self._process = self._start_program(
            "postgres",
            f"--port={self._port}",
            "--listen_addresses=127.0.0.1",
            "--unix_socket_directories=",
            # fsync matters only when the operating system crashes.
            "--fsync=off",
        )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._accepts_connections():
            if self._process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"postgres did not become ready:\n{self._log_path.read_text()}")
            time.sleep(0.1)

    def crash_server(self):
        """Stop every process without a checkpoint, so the next start runs crash recovery."""
        self._process.send_signal(signal.SIGQUIT)
        self._process.wait()

    def _start_program(self, name, *arguments):
        executable = Path(self._binary_directory.strip(), name)
        with self._log_path.open("ab") as log_file:
            return subprocess.Popen(
                [executable, "-D", self._data_directory, *arguments],
                user=CLUSTER_USER,
                cwd=self._data_directory,
                stdout=log_file,
                stderr=log_file,
            )

    def _accepts_connections(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True
