from dev.simulator.snap import call_bank


def call_bank_as(running_simulator, partner_name, path, body, **options):
    with running_simulator.app.app_context():
        return call_bank(partner_name, path, body, **options)
