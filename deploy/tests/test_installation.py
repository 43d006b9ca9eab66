"""Installs the server from a git URL, outside the checkout, with only its declared dependencies."""

import re
import subprocess
import sys
import venv
from importlib.metadata import distribution, distributions
from pathlib import Path

import pytest
from packaging.requirements import Requirement

from deploy.local_stack import LocalStack
from tests.support.database import create_temporary_database

GIT_URL = f"git+{Path(__file__).parents[2].as_uri()}#subdirectory=backend"


def list_dependencies(requirement_texts, extras=()):
    """Yield the installed distribution of each requirement that applies, and of its own."""
    for requirement in map(Requirement, requirement_texts):
        marker = requirement.marker
        if marker is None or any(marker.evaluate({"extra": extra}) for extra in ("", *extras)):
            dependency = distribution(requirement.name)
            yield dependency
            yield from list_dependencies(dependency.requires or [], requirement.extras)


def link_dependencies(site_packages):
    """Links to this environment's locked versions save a download and a compilation."""
    [server] = distributions(path=[str(site_packages)])
    dependencies = {item.name: item for item in list_dependencies(server.requires)}
    targets = {
        dependency.locate_file(file.parts[0])
        for dependency in dependencies.values()
        for file in dependency.files
        # Scripts lie outside site-packages.
        if file.parts[0] != ".."
    }
    for target in targets:
        (site_packages / target.name).symlink_to(target)


@pytest.fixture(scope="module")
def virtual_environment(tmp_path_factory):
    """pip builds the wheel from the last commit, so uncommitted changes are not in it."""
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", "--quiet", "--python", directory]
    subprocess.run([*pip_command, "install", "--no-deps", GIT_URL], check=True)
    [site_packages] = directory.glob("lib/*/site-packages")
    link_dependencies(site_packages)
    return directory


@pytest.fixture(scope="module")
def variables(variables):
    """An empty database makes the installation run its own migrations."""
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
