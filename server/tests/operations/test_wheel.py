"""Builds the wheel and runs it outside the checkout, over the installed, locked requirements."""

import os
import shutil
import subprocess
import sys
from pathlib import Path

import httpx
import pytest

from benchmarks.environment import create_database_url
from benchmarks.processes import create_api_service, run_service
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


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    source_directory, install_directory = (
        tmp_path_factory.mktemp("source"),
        tmp_path_factory.mktemp("install"),
    )
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", source_directory)
    shutil.copytree(SERVER_DIRECTORY / "wafira", source_directory / "wafira")
    options = [
        "--quiet",
        "--no-deps",
        "--no-index",
        "--no-build-isolation",
        "--target",
        install_directory,
    ]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, source_directory], check=True)
    return install_directory


def test_wheel_holds_every_file_of_the_package(install_directory):
    assert list_files(install_directory / "wafira") == list_files(SERVER_DIRECTORY / "wafira")


def test_wheel_migrates_an_empty_database_and_serves_a_payment(app, install_directory, monkeypatch):
    monkeypatch.chdir(install_directory)
    port = find_free_port()
    with create_database_url() as database_url:
        config = app.extensions["config"].model_copy(update={"database_url": database_url})
        subprocess.run(
            [sys.executable, "-m", "flask", "--app", "wafira.wsgi", "db", "upgrade"],
            env=os.environ | to_environment(config),
            check=True,
        )
        with create_app(config).app_context():
            payer, recipient = create_payers(create_customers(2, balance=100_000))
            db.session.commit()
        headers = {"Authorization": f"Bearer {payer.access_token}", "Idempotency-Key": "key"}
        with (
            run_service(create_api_service(config, port, "-w", "1")),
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
