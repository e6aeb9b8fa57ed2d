import re

import pytest
import sqlalchemy as sa

from tests.support.console import list_audit_events
from wafira.console.models import AuditEvent
from wafira.database import db
from wafira.qr.service import QrSettings


def load_qr_limit(app):
    with app.app_context():
        return QrSettings.load_current().max_total


def test_every_menu_entry_opens(administrator):
    menu = administrator.get("/console/queue").text.partition("</nav>")[0].partition("<nav")[2]

    status_codes = {
        path: administrator.get(path).status_code for path in re.findall(r'href="(.+?)"', menu)
    }

    assert set(status_codes.values()) == {200}, status_codes


def test_every_settings_form_saves_its_defaults_unchanged(app, administrator):
    paths = set(
        re.findall(r'href="(/console/settings/.+?)"', administrator.get("/console/settings").text)
    )
    for path in paths:
        inputs = re.findall(r"<input [^>]+>", administrator.get(path).text)
        fields = dict(
            re.search(r'name="(.+?)".* value="(.*?)"', tag).groups()
            for tag in inputs
            if "checkbox" not in tag or "checked" in tag
        )

        assert "saved." in administrator.post(path, **fields).text, path
    assert paths
    assert list_audit_events(app) == []


@pytest.mark.parametrize("text", ["1.250.000", "Rp 1.250.000,00", "1,250,000", " 1250000 "])
def test_setting_accepts_rupiah_as_typed(app, administrator, text):
    administrator.post(f"/console/settings/{QrSettings.key}", max_total=text)

    assert load_qr_limit(app) == 1_250_000


@pytest.mark.parametrize("text", ["", "0", "-5", "12,5", "1.25.000", "2.000.000.000", "many"])
def test_invalid_setting_is_refused_at_its_field(app, administrator, text):
    response = administrator.post(f"/console/settings/{QrSettings.key}", max_total=text)

    assert 'id="max_total-error"' in response.text
    assert load_qr_limit(app) == 10_000_000


def test_setting_change_is_shown_in_the_audit_log(administrator):
    administrator.post(f"/console/settings/{QrSettings.key}", max_total="5")

    assert "Max total: 10000000 → 5" in administrator.get("/console/audit-log").text


def test_audit_log_refuses_deletion(app, administrator):
    administrator.post(f"/console/settings/{QrSettings.key}", max_total="5")

    with app.app_context(), pytest.raises(sa.exc.DBAPIError):
        db.session.execute(sa.delete(AuditEvent))


def test_duplicate_record_is_refused_with_the_form_kept(administrator):
    fields = {"name": "LAZ Amanah", "description-en": "Relief", "description-id": "Bantuan"}
    administrator.post("/console/institutions/new", **fields)

    response = administrator.post("/console/institutions/new", **fields)

    assert "Another institution already has these details." in response.text
    assert 'value="LAZ Amanah"' in response.text


def test_malformed_record_id_is_not_found(administrator):
    assert administrator.get("/console/staff/12").status_code == 404
