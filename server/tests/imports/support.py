"""Builders of CSV files, and shortcuts through the import."""

import io
from pathlib import Path

from sqlalchemy import select

from wagdesk.core.database import db
from wagdesk.imports.csv_table import read_table
from wagdesk.imports.importer import import_table
from wagdesk.imports.options import ImportOptions
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
ROW_PER_PET = (FIXTURES_DIRECTORY / "row_per_pet.csv").read_text(encoding="utf-8")
ROW_PER_OWNER = (FIXTURES_DIRECTORY / "row_per_owner.csv").read_text(encoding="utf-8")


def build_pet_csv(header, *values):
    """Return a file with one owner, and one pet for each of the `values` of the column `header`."""
    rows = [f'Ada,2015550110,Pet {index},Dog,"{value}"' for index, value in enumerate(values)]
    return "\n".join([f"First name,Phone,Pet name,Species,{header}", *rows])


def build_owner_csv(row_count):
    rows = [f"Ada,{4152000000 + index},Clover" for index in range(row_count)]
    return "\n".join(["First name,Phone,Pet name", *rows])


def import_text(location, text, dry_run=False, **options):
    return import_table(location, read_table(text.encode()), ImportOptions(**options), dry_run=dry_run)


def upload_text(client, text):
    return client.post("/admin/imports", data={"file": (io.BytesIO(text.encode()), "customers.csv")})


def create_import_url(client, text):
    return f"/admin/imports/{upload_text(client, text).json['id']}"


def list_owners():
    return db.session.scalars(select(Owner).order_by(Owner.phone)).all()


def list_pets():
    return db.session.scalars(select(Pet).order_by(Pet.name)).all()


def get_notice_counts(report):
    return {notice.kind: notice.count for notice in report.notices}


def get_skip_reasons(report):
    return {row.line_number: row.reason for row in report.skipped_rows}
