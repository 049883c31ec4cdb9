from http import HTTPStatus
from uuid import UUID

from flask import Response, render_template, request

from wagdesk.auth.access import Scope, get_current_owner, require_scope
from wagdesk.core.api import Blueprint
from wagdesk.payments import card_entries, saved_cards
from wagdesk.payments.gateway import CardPage
from wagdesk.payments.models import SavedCard
from wagdesk.payments.schemas import CardEntrySchema, SavedCardSchema

blueprint = Blueprint("cards", __name__, template_folder="templates")

CARD_PAGE_HEADERS = {"Referrer-Policy": "no-referrer"}
HTML_CONTENT = {"schema": {"type": "string"}, "content_type": "text/html"}


@blueprint.get("/owners/<uuid:owner_id>/cards")
@require_scope(Scope.OWNER)
@blueprint.response(200, SavedCardSchema(many=True))
def list_saved_cards(owner_id: UUID) -> list[SavedCard]:
    return saved_cards.list_saved_cards(get_current_owner(owner_id))


@blueprint.delete("/owners/<uuid:owner_id>/cards/<uuid:card_id>")
@require_scope(Scope.OWNER)
@blueprint.response(204)
def remove_saved_card(owner_id: UUID, card_id: UUID) -> None:
    """Remove a saved card. It takes no PIN, so that an owner who forgot it can enter the card again."""
    saved_cards.remove_saved_card(get_current_owner(owner_id), card_id)


@blueprint.post("/payments/card-entries")
@require_scope(Scope.OWNER)
@blueprint.response(201, CardEntrySchema)
def create_card_entry() -> card_entries.CardEntryView:
    """Start entering a new card. Open `url` and poll the entry until it is `completed`."""
    return card_entries.create_card_entry(get_current_owner())


@blueprint.get("/payments/card-entries/<uuid:card_entry_id>")
@require_scope(Scope.OWNER)
@blueprint.response(200, CardEntrySchema)
def get_card_entry(card_entry_id: UUID) -> card_entries.CardEntryView:
    return card_entries.get_card_entry(get_current_owner(), card_entry_id)


@blueprint.get("/payments/card-pages/<uuid:page_token>")
@require_scope(Scope.PUBLIC)
@blueprint.response(200, **HTML_CONTENT)
@blueprint.alt_response(410, **HTML_CONTENT)
def get_card_page(page_token: UUID) -> Response:
    """Serve the gateway's card page. A WebView sends no tokens, so `page_token` is the credential."""
    return build_page_response(card_entries.render_card_page(page_token, form=None))


@blueprint.post("/payments/card-pages/<uuid:page_token>")
@require_scope(Scope.PUBLIC)
@blueprint.response(200, **HTML_CONTENT)
@blueprint.alt_response(410, **HTML_CONTENT)
@blueprint.alt_response(422, **HTML_CONTENT)
def submit_card_page(page_token: UUID) -> Response:
    return build_page_response(card_entries.render_card_page(page_token, request.form))


def build_page_response(page: CardPage | None) -> Response:
    if page is None:
        return Response(render_template("card_page/expired.html"), HTTPStatus.GONE, CARD_PAGE_HEADERS)
    status = HTTPStatus.UNPROCESSABLE_ENTITY if page.has_errors else HTTPStatus.OK
    return Response(page.html, status, CARD_PAGE_HEADERS)
