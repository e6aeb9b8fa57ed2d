from functools import partial
from pathlib import Path

import click
from flask.cli import with_appcontext
from sqlalchemy.exc import IntegrityError

from wafira.customer_import.dates import DATE_ORDERS
from wafira.customer_import.importer import CustomerImporter
from wafira.customer_import.reader import UnreadableFileError
from wafira.database import db
from wafira.money import format_rupiah

# The signature variant also reads UTF-8 that has no byte order mark.
CODECS = {"utf-8": "utf-8-sig", "utf-16": "utf-16", "cp1252": "cp1252"}


@click.command("import-customers")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Check the file and store nothing.")
@click.option("--encoding", type=click.Choice(list(CODECS)), default="utf-8", show_default=True)
@click.option("--date-order", type=click.Choice(DATE_ORDERS), help="For dates such as 01/02/1990.")
@with_appcontext
def import_customers(path: Path, is_dry_run: bool, encoding: str, date_order: str | None) -> None:
    """Import existing customers and their savings accounts from a CSV export: all rows or none."""
    importer = CustomerImporter(partial(click.echo, err=True), date_order)
    try:
        with path.open(encoding=CODECS[encoding], newline="") as file:
            result = importer.import_file(file, is_dry_run=is_dry_run)
    except UnicodeError:
        raise click.ClickException(
            f"File is not {encoding} text. Save it as CSV UTF-8, or pass --encoding: "
            'cp1252 for Excel\'s "CSV", utf-16 for its "Unicode Text".'
        ) from None
    except UnreadableFileError as error:
        raise click.ClickException(str(error)) from None
    except IntegrityError:
        raise click.ClickException(
            "A phone, NIK or account number was registered during the import. "
            "Nothing was stored; run it again."
        ) from None
    if not result.row_count:
        raise click.ClickException("File has no rows below its header.")
    if result.error_count:
        raise click.ClickException(f"Errors: {result.error_count}. Nothing was stored.")
    db.session.commit()
    click.echo(
        f"{'Would import' if is_dry_run else 'Imported'} {result.customer_count} customers and "
        f"{result.account_count} accounts holding {format_rupiah(result.total_balance)}. "
        f"Skipped {result.skipped_row_count} rows imported earlier."
    )
