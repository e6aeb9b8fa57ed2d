"""The page behind a freeze link. Only its POST acts, since message apps fetch links to preview."""

from flask import Blueprint, Response, render_template, request

from wafira.access.freeze_links import freeze_accounts, lock_freeze_link
from wafira.customers.models import Customer, Language
from wafira.database import db
from wafira.jobs import publish_pending_tasks

HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

blueprint = Blueprint("freeze", __name__, template_folder="templates")


@blueprint.route("/freeze/<token>", methods=["GET", "POST"])
def show_freeze_page(token: str) -> Response:
    link = lock_freeze_link(token)
    if link and not link.used_at and request.method == "POST":
        freeze_accounts(link)
    language = (
        db.session.get_one(Customer, link.customer_id).language if link else Language.INDONESIAN
    )
    db.session.commit()
    publish_pending_tasks()
    page = render_template("access/freeze.html", link=link, language=language)
    return Response(page, 200 if link else 404, HEADERS)
