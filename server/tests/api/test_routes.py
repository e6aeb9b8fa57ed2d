from collections import Counter
from pathlib import Path
from uuid import uuid4

from wafira.api.schemas import ApiModel

# One "METHOD /rule" a line, in a file per domain.
PUBLIC_ROUTES = {
    line
    for path in (Path(__file__).parent / "public_routes").iterdir()
    for line in path.read_text().splitlines()
}


def list_subclasses(parent):
    return {item for child in parent.__subclasses__() for item in {child, *list_subclasses(child)}}


def is_refused_without_credentials(client, rule, method):
    path = rule.rule
    for name in rule.arguments:
        for pattern in (f"<{name}>", f"<uuid:{name}>", f"<path:{name}>"):
            path = path.replace(pattern, str(uuid4()))
        path = path.replace(f"<int:{name}>", "1")
    response = client.open(path, method=method)
    return response.status_code == 401 or "/console/sign-in" in (response.location or "")


def test_every_route_needs_authentication_or_is_listed_as_public(app, client):
    open_routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not is_refused_without_credentials(client, rule, method)
    }

    assert open_routes - PUBLIC_ROUTES == set()


def test_production_application_has_no_dev_route(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev/")] == []


def test_api_model_names_are_unique(app):
    name_counts = Counter(model.__name__ for model in list_subclasses(ApiModel))

    assert [name for name, count in name_counts.items() if count > 1] == []


def test_health_answers(client):
    assert client.get("/health").json == {"status": "ok"}
