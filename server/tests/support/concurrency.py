from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Start every function at once, each in its own thread and so on its own connection."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def count_outcomes(responses):
    """Count responses by error code, and successes as "OK"."""
    return Counter("OK" if item.status_code < 300 else item.json["code"] for item in responses)
