"""Controls a LocalStack from another language: `python -m deploy.run_local_stack DIRECTORY`."""

import json
import signal
import sys
from pathlib import Path

import typer

from deploy.local_stack import PROCESS_NAMES, LocalStack

STOP_SIGNALS = {"stop": signal.SIGTERM, "kill": signal.SIGKILL}


def run_stack(directory: Path, certificate_directory: Path | None = None) -> None:
    """Run the deployment's processes with the environment's settings until standard input closes.

    Each input line is `start NAME`, `stop NAME` or `kill NAME`. One JSON line with the URL, ports
    and process ids is printed when the stack is ready and when each command has finished.
    """
    # The default handler would exit without stopping the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with LocalStack(directory, {}, certificate_directory) as stack:
        print_status(stack)
        for line in sys.stdin:
            print_status(stack, error=run_command(stack, line))


def run_command(stack: LocalStack, line: str) -> str | None:
    """Return an error message if `line` is invalid."""
    match line.split():
        case ["start", name] if name in PROCESS_NAMES:
            stack.start_processes(name)
        case [action, name] if action in STOP_SIGNALS and name in stack.processes:
            stack.stop_process(name, STOP_SIGNALS[action])
        case _:
            return f"expected start, stop or kill and a name in {PROCESS_NAMES}, got {line!r}"
    return None


def print_status(stack: LocalStack, error: str | None = None) -> None:
    process_ids = {name: process.pid for name, process in stack.processes.items()}
    status = {"url": stack.url, "ports": stack.ports, "processIds": process_ids, "error": error}
    print(json.dumps(status), flush=True)


if __name__ == "__main__":
    typer.run(run_stack)
