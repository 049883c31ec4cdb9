"""The staff's search for owners."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, false, func, select
from sqlalchemy.orm import aliased

from wagdesk.core.database import db
from wagdesk.core.records import list_page
from wagdesk.core.views import RecordView
from wagdesk.locations.models import Location
from wagdesk.owners.models import Owner
from wagdesk.owners.phones import parse_phone_fragment
from wagdesk.owners.search_terms import build_prefix_query, split_terms
from wagdesk.pets.models import Pet


@dataclass(frozen=True)
class OwnerSearchResult(RecordView[Owner]):
    pets: list[Pet]


def search_owners(
    location: Location, page: int, page_size: int, search: str | None = None
) -> list[OwnerSearchResult]:
    """Return a page, by name, of the owners who match `search`, or of all owners without it."""
    query = select(Owner).where(Owner.location_id == location.id).order_by(Owner.sort_name, Owner.id)
    if search:
        query = query.where(build_search_condition(location, search))
    return attach_pets(list_page(query, page, page_size))


def build_search_condition(location: Location, search: str) -> ColumnElement[bool]:
    if digit_runs := parse_phone_fragment(search, location.country):
        return Owner.search_terms.bool_op("@@")(build_prefix_query(digit_runs, "|"))
    terms = split_terms(search)
    if not terms:
        return false()
    # PostgreSQL looks up an array's ids by index; for IN or EXISTS under OR it scans every owner.
    pet_owner_ids = func.array(select_pet_owner_ids(location, terms).scalar_subquery())
    return Owner.search_terms.bool_op("@@")(build_prefix_query(terms, "&")) | (
        Owner.id == any_(pet_owner_ids)
    )


def select_pet_owner_ids(location: Location, terms: list[str]) -> Select[UUID]:
    """Select the owners with a pet that matches some of `terms`, who match the rest: "Biscuit Keller"."""
    query = select(Pet.owner_id).where(
        Pet.location_id == location.id,
        ~Pet.archived,
        Pet.search_terms.bool_op("@@")(build_prefix_query(terms, "|")),
    )
    if len(terms) == 1:
        return query
    pet_owner = aliased(Owner)
    owner_terms = select(pet_owner.search_terms).where(pet_owner.id == Pet.owner_id).scalar_subquery()
    return query.where(Pet.search_terms.op("||")(owner_terms).bool_op("@@")(build_prefix_query(terms, "&")))


def attach_pets(owners: list[Owner]) -> list[OwnerSearchResult]:
    query = select(Pet).where(Pet.owner_id.in_([owner.id for owner in owners]), ~Pet.archived)
    pets_by_owner_id: dict[UUID, list[Pet]] = defaultdict(list)
    for pet in db.session.scalars(query.order_by(Pet.created_at, Pet.name)):
        pets_by_owner_id[pet.owner_id].append(pet)
    return [OwnerSearchResult(owner, pets_by_owner_id[owner.id]) for owner in owners]
