"""What happens around the customers: time, jobs, prices and partner outages."""

from dev.features.invest import seed_pool_income
from dev.simulator.core import PARTNER_NAMES
from dev.simulator.partners.market_data import Market
from tests.simulation.state import FAILURE_MODES
from wafira.database import db

READ_PATHS = [
    "/accounts",
    "/portfolio",
    "/transactions",
    "/notifications",
    "/hajj",
    "/zakat/assets",
    "/gold/holding",
    "/financing/collateral",
    "/card/dashboard",
]


def run_every_job(simulation):
    """Run the jobs in a random order, and a few of them twice."""
    names = sorted(job.name for job in simulation.app.extensions["jobs"])
    names += simulation.random.sample(names, 6)
    simulation.random.shuffle(names)
    simulation.run_jobs(*names)


def advance_days(simulation, _customer):
    simulation.clock.advance(minutes=simulation.random.randint(1, 40 * 24 * 60))
    market = simulation.simulator.get_state(Market)
    market.buyback_per_gram = round(market.buyback_per_gram * simulation.random.uniform(0.99, 1.01))
    with simulation.app.app_context():
        seed_pool_income()
        db.session.commit()
    with simulation.inject_faults(0.2):
        run_every_job(simulation)
    # A session ends after 90 days without a request.
    for customer in simulation.customers:
        simulation.get(customer, simulation.choose_item(READ_PATHS))


def check_pending_payments(simulation, _customer):
    simulation.clock.advance(seconds=simulation.choose_amount(20, 1_200))
    with simulation.inject_faults(0.3):
        simulation.run_jobs("check_pending_payments")


def change_partner_outage(simulation, _customer):
    """End the outage, and sometimes start one that lasts until this operation runs again."""
    simulation.simulator.failure_modes.clear()
    if simulation.has_chance(0.4):
        simulation.simulator.set_failure_mode(
            simulation.choose_item(PARTNER_NAMES), simulation.choose_item(FAILURE_MODES)
        )


def settle_pending_payments(simulation):
    """Let healthy partners answer for longer than the grace period of "not found"."""
    simulation.simulator.failure_modes.clear()
    for _ in range(3):
        simulation.clock.advance(minutes=20)
        simulation.run_jobs("check_pending_payments")
    run_every_job(simulation)


OPERATIONS = [advance_days, check_pending_payments, check_pending_payments, change_partner_outage]
