"""Installs the server outside the checkout, with only the dependencies that it declares."""

import re
import subprocess
import sys
import venv
from pathlib import Path

import pytest

from deploy.local_stack import LocalStack
from tests.support.database import create_temporary_database

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
PIP_COMMAND = [sys.executable, "-m", "pip", "--quiet"]


def install_in_new_environment(directory, *arguments):
    venv.create(directory, symlinks=True)
    command = [*PIP_COMMAND, "--python", directory, "install", "--no-compile", *arguments]
    subprocess.run(command, check=True)


@pytest.fixture(scope="module")
def wheel_environment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    options = ["--no-deps", "--wheel-dir", directory]
    subprocess.run([*PIP_COMMAND, "wheel", *options, REPOSITORY_DIRECTORY / "backend"], check=True)
    install_in_new_environment(directory, *directory.glob("*.whl"))
    return directory


@pytest.fixture(scope="module")
def git_environment(tmp_path_factory, wheel_environment):
    """Has its own copy of the server, and shares the wheel's dependencies to save a download."""
    directory = tmp_path_factory.mktemp("git")
    url = f"git+{REPOSITORY_DIRECTORY.as_uri()}#subdirectory=backend"
    install_in_new_environment(directory, "--no-deps", url)
    [site_packages] = directory.glob("lib/*/site-packages")
    dependency_directory = wheel_environment / site_packages.relative_to(directory)
    (site_packages / "dependencies.pth").write_text(str(dependency_directory))
    return directory


@pytest.fixture(scope="module", params=["wheel_environment", "git_environment"])
def virtual_environment(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(scope="module")
def variables(variables, virtual_environment):
    """Gives each installation its own empty database."""
    with create_temporary_database() as database_url:
        yield {**variables, "DATABASE_URL": database_url}


@pytest.fixture(scope="module")
def base_url(virtual_environment, variables, tmp_path_factory):
    directory = tmp_path_factory.mktemp("installed")
    with LocalStack(
        directory,
        variables,
        virtual_environment=virtual_environment,
        process_names=["api-1"],
    ) as stack:
        yield f"http://127.0.0.1:{stack.ports['api-1']}"


async def test_installed_server_stores_a_panic(send_panic):
    assert (await send_panic())["state"] == "sent"


async def test_installed_server_renders_a_friend_page_with_its_assets(employee, walk):
    page = await employee.get(f"/w/{walk['token']}")

    asset_paths = re.findall(r'(?:src|href)="([^"]*/static/[^"]+)"', page.text)
    status_codes = {(await employee.get(page.url.join(path))).status_code for path in asset_paths}

    assert (page.status_code, status_codes) == (200, {200})
