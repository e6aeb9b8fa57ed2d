"""Builds the wheel and runs it in an environment that holds only `requirements.txt`."""

import os
import shutil
import subprocess
import sys
import sysconfig
import venv
from importlib.metadata import distribution
from pathlib import Path

import httpx
import pytest
from packaging.requirements import Requirement

from benchmarks.environment import create_database_url
from benchmarks.processes import Service, run_service
from benchmarks.seeding import create_customers
from benchmarks.throughput import create_payers
from dev.config import HOST, to_environment
from dev.customers import SAMPLE_PIN
from dev.simulator.server import find_free_port
from wafira.app import create_app
from wafira.database import db

SERVER_DIRECTORY = Path(__file__).parents[2]


def list_files(directory):
    return {
        path.relative_to(directory)
        for path in directory.rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }


def link_locked_requirements(site_directory):
    """Link the installed copies, so that the test needs no package index."""
    lines = (SERVER_DIRECTORY / "requirements.txt").read_text().splitlines()
    requirements = [Requirement(line) for line in lines if not line.startswith("#")]
    packages = [
        distribution(item.name)
        for item in requirements
        if not item.marker or item.marker.evaluate()
    ]
    top_level_paths = {
        package.locate_file(path.parts[0])
        for package in packages
        for path in package.files
        if path.parts[0] not in {"..", "__pycache__"}
    }
    for path in top_level_paths:
        (site_directory / path.name).symlink_to(path)


def install_wheel(source_directory, site_directory):
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", source_directory)
    shutil.copytree(SERVER_DIRECTORY / "wafira", source_directory / "wafira")
    options = ["--quiet", "--no-deps", "--no-index", "--no-build-isolation"]
    command = [sys.executable, "-m", "pip", "install", *options, "--target", site_directory]
    subprocess.run([*command, source_directory], check=True)


def get_site_directory(environment_directory):
    return Path(sysconfig.get_path("purelib", "venv", {"base": str(environment_directory)}))


@pytest.fixture(scope="module")
def environment_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, symlinks=True)
    install_wheel(tmp_path_factory.mktemp("source"), get_site_directory(directory))
    link_locked_requirements(get_site_directory(directory))
    return directory


@pytest.fixture
def python_path(environment_directory, monkeypatch):
    monkeypatch.chdir(environment_directory)
    return environment_directory / "bin" / "python"


def test_wheel_holds_every_file_of_the_package(environment_directory):
    package_directory = get_site_directory(environment_directory) / "wafira"

    assert list_files(package_directory) == list_files(SERVER_DIRECTORY / "wafira")


@pytest.mark.parametrize(
    "module_name",
    [
        "gunicorn.workers.ggevent",
        "kombu.transport.redis",
        "pypdf",
        "wafira.live_server.server",
        "zxcvbn",
    ],
)
def test_module_that_loads_on_demand_has_its_requirements(python_path, module_name):
    result = subprocess.run([python_path, "-c", f"import {module_name}"], capture_output=True)

    assert result.returncode == 0, result.stderr


def test_wheel_migrates_an_empty_database_and_serves_a_payment(app, python_path):
    port = find_free_port()
    with create_database_url() as database_url:
        config = app.extensions["config"].model_copy(update={"database_url": database_url})
        variables = os.environ | to_environment(config)
        subprocess.run(
            [python_path, "-m", "flask", "--app", "wafira.wsgi", "db", "upgrade"],
            env=variables,
            check=True,
        )
        with create_app(config).app_context():
            payer, recipient = create_payers(create_customers(2, balance=100_000))
            db.session.commit()
        headers = {"Authorization": f"Bearer {payer.access_token}", "Idempotency-Key": "key"}
        options = ["-c", "python:wafira.gunicorn_config", "-b", f"{HOST}:{port}", "-w", "1"]
        with (
            run_service(Service([python_path, "-m", "gunicorn", *options], port, env=variables)),
            httpx.Client(base_url=f"http://{HOST}:{port}", headers=headers, timeout=60) as client,
        ):
            quote = client.post(
                "/transfers/quotes",
                json={"accountNumber": recipient.customer.account_number, "amount": 10_000},
            ).json()
            payment = client.post(
                "/payments",
                json={
                    "quoteId": quote["id"],
                    "accountId": str(payer.customer.account_id),
                    "pin": SAMPLE_PIN,
                },
            ).json()

    assert payment["status"] == "success"
