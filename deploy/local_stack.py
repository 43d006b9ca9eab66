"""Runs the processes of compose.yaml without Docker, on free loopback ports.

The tests and the benchmark use it. It needs nginx, redis-server and the server's settings.
"""

import getpass
import os
import re
import shutil
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Mapping, Sequence
from contextlib import ExitStack, suppress
from http import HTTPStatus
from http.client import HTTPConnection
from pathlib import Path
from typing import Self

NGINX_CONFIG_PATH = Path(__file__).parent / "nginx/nginx.conf"
SHIPPED_PORTS = {
    "priority": 8001,
    "sockets-1": 8002,
    "sockets-2": 8003,
    "api-1": 8004,
    "api-2": 8005,
}
PROCESS_NAMES = ["redis", *SHIPPED_PORTS, "worker", "nginx"]
START_TIMEOUT_SECONDS = 90


def reserve_port() -> socket.socket:
    """Keep a port from other processes while its server is starting or stopped."""
    reservation = socket.socket()
    reservation.bind(("127.0.0.1", 0))
    # Lets the server bind the port too. Connections are refused until it listens.
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    return reservation


class LocalStack:
    """Entering migrates the database and starts `process_names`. Leaving kills them.

    `directory` receives the logs. nginx serves plain HTTP unless `certificate_directory`, which
    holds fullchain.pem and privkey.pem, is given.
    """

    def __init__(
        self,
        directory: Path,
        variables: Mapping[str, str],
        certificate_directory: Path | None = None,
        *,
        virtual_environment: Path = Path(sys.prefix),
        process_names: Sequence[str] = PROCESS_NAMES,
    ) -> None:
        self._reservations = {name: reserve_port() for name in PROCESS_NAMES if name != "worker"}
        self.ports = {name: item.getsockname()[1] for name, item in self._reservations.items()}
        self.url = (
            f"{'https' if certificate_directory else 'http'}://127.0.0.1:{self.ports['nginx']}"
        )
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self._directory = directory.resolve()
        self._certificate_directory = certificate_directory
        # Poetry can give the script a relative interpreter path, so the interpreter is explicit.
        self._cli_command = [
            f"{virtual_environment}/bin/{name}" for name in ("python", "safety-alert")
        ]
        self._process_names = process_names
        self._environment = {
            **os.environ,
            **variables,
            "PUBLIC_BASE_URL": self.url,
            # Without a bytecode cache, each process would compile every library.
            "PYTHONDONTWRITEBYTECODE": "",
            "CELERY_BROKER_URL": f"redis://127.0.0.1:{self.ports['redis']}",
        }

    def __enter__(self) -> Self:
        self._directory.mkdir(parents=True, exist_ok=True)
        (self._directory / "nginx.conf").write_text(self._build_nginx_config())
        subprocess.run(
            [*self._cli_command, "migrate"],
            env=self._environment,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        with ExitStack() as cleanup:
            cleanup.push(self)
            self.start_processes(*self._process_names)
            cleanup.pop_all()
        return self

    def __exit__(self, *_exception: object) -> None:
        for name in list(self.processes):
            self.stop_process(name, signal.SIGKILL)
        for reservation in self._reservations.values():
            reservation.close()

    def start_processes(self, *names: str) -> None:
        """Start those of `names` that are stopped, and return when each is ready."""
        log_offsets = {}
        for name in names:
            if name not in self.processes:
                with self._get_log_path(name).open("ab") as log_file:
                    log_offsets[name] = log_file.tell()
                    self.processes[name] = subprocess.Popen(
                        self._build_command(name),
                        env=self._environment,
                        cwd=self._directory,
                        stdin=subprocess.DEVNULL,
                        stdout=log_file,
                        stderr=log_file,
                        start_new_session=True,
                    )
        for name, log_offset in log_offsets.items():
            self._wait_until_ready(name, log_offset)

    def stop_process(self, name: str, signal_number: int = signal.SIGTERM) -> None:
        """Signal the process and its children, and return when it has exited."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal_number)
        process.wait()

    def read_log(self, name: str) -> str:
        return self._get_log_path(name).read_text()

    def _get_log_path(self, name: str) -> Path:
        return self._directory / f"{name}.log"

    def _build_command(self, name: str) -> list[str]:
        if name == "worker":
            return [*self._cli_command, "worker"]
        port = str(self.ports[name])
        if name == "redis":
            return ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
        if name == "nginx":
            # Debian omits /usr/sbin from an ordinary user's PATH.
            executable = shutil.which("nginx") or "/usr/sbin/nginx"
            directives = f"daemon off; pid nginx.pid; user {getpass.getuser()};"
            return [executable, "-p", str(self._directory), "-c", "nginx.conf", "-g", directives]
        return [*self._cli_command, "serve", "--port", port]

    def _build_nginx_config(self) -> str:
        """Return the shipped configuration with only its addresses, paths and TLS changed."""
        config = NGINX_CONFIG_PATH.read_text().replace("/var/cache/nginx", str(self._directory))
        config = config.replace("listen 443 ", f"listen 127.0.0.1:{self.ports['nginx']} ")
        for name, shipped_port in SHIPPED_PORTS.items():
            config = config.replace(f":{shipped_port} ", f":{self.ports[name]} ")
        if self._certificate_directory is None:
            return re.sub(r" ssl\b|ssl_certificate.*;", "", config)
        return config.replace("/etc/nginx/certificates", str(self._certificate_directory.resolve()))

    def _wait_until_ready(self, name: str, log_offset: int) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._is_ready(name, log_offset):
            if self.processes[name].poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"process {name} did not become ready:\n{self.read_log(name)}")
            time.sleep(0.1)

    def _is_ready(self, name: str, log_offset: int) -> bool:
        if name == "worker":
            return b"worker is ready" in self._get_log_path(name).read_bytes()[log_offset:]
        connection = HTTPConnection("127.0.0.1", self.ports[name], timeout=5)
        try:
            connection.connect()
            if name not in SHIPPED_PORTS:
                return True
            connection.request("GET", "/health/ready")
            return connection.getresponse().status == HTTPStatus.OK
        except OSError:
            return False
        finally:
            connection.close()
