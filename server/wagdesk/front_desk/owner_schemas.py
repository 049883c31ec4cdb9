from marshmallow import fields

from wagdesk.audit.schemas import AuditEntrySchema
from wagdesk.core.fields import Email, Text
from wagdesk.core.schemas import PageQuerySchema, RequestSchema, ResponseSchema
from wagdesk.memberships.schemas import MembershipSchema
from wagdesk.owners.models import OwnerField
from wagdesk.pets.schemas import PetSchema, PetSummarySchema
from wagdesk.scheduling.schemas import AppointmentSchema


class OwnerSearchQuerySchema(PageQuerySchema):
    search = Text(254, allow_none=True)


class OwnerChangesSchema(RequestSchema):
    first_name = Text(60)
    last_name = Text(60)
    phone = Text(32)
    email = Email(allow_none=True)
    emergency_contact = Text(200, allow_none=True)
    waiver_accepted = fields.Boolean(
        allow_none=True, metadata={"description": "True records an acceptance. False withdraws none."}
    )


class OwnerInputSchema(OwnerChangesSchema):
    first_name = Text(60, required=True)
    last_name = Text(60, required=True)
    phone = Text(32, required=True)


class OwnerSearchResultSchema(ResponseSchema):
    id = fields.UUID()
    first_name = fields.String()
    last_name = fields.String()
    full_name = fields.String()
    phone = fields.String()
    email = fields.String(allow_none=True)
    pets = fields.List(fields.Nested(PetSummarySchema))


class OwnerDetailsSchema(OwnerSearchResultSchema):
    emergency_contact = fields.String(allow_none=True)
    waiver_accepted_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()
    missing_fields = fields.List(fields.Enum(OwnerField, by_value=True))
    pets = fields.List(fields.Nested(PetSchema))
    memberships = fields.List(fields.Nested(MembershipSchema))
    upcoming_appointments = fields.List(fields.Nested(AppointmentSchema))
    locked_until = fields.DateTime(allow_none=True)
    changes = fields.List(fields.Nested(AuditEntrySchema))


class OwnerPassSchema(ResponseSchema):
    image_uri = fields.String()
