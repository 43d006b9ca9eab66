import pkgutil
import subprocess
import sys
from importlib import import_module

from safety_alert import commands
from safety_alert.cli import COMMAND_MODULES


def test_every_registered_subcommand_is_listed_with_its_module():
    registered_commands = {
        command.name: name
        for _, name, _ in pkgutil.iter_modules(commands.__path__)
        if hasattr(module := import_module(f"{commands.__name__}.{name}"), "app")
        for command in module.app.registered_commands
    }

    assert registered_commands == COMMAND_MODULES


def test_subcommand_imports_no_library_of_another():
    script = (
        "import sys; from safety_alert.cli import app;"
        "app(['list-api-keys', '--help'], standalone_mode=False);"
        "print(sorted({'celery', 'shapely', 'sqlalchemy', 'uvicorn'} & set(sys.modules)))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert output.splitlines()[-1] == "['sqlalchemy']"
