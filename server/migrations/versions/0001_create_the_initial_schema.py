"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "administrators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administrators")),
        sa.UniqueConstraint("email", name=op.f("uq_administrators_email")),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("idle_timeout_sec", sa.Integer(), nullable=False),
        sa.Column("admin_pin_hash", sa.Text(), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("opening_hours_confirmed", sa.Boolean(), nullable=False),
        sa.Column("waiver_text", sa.Text(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(), nullable=False),
        sa.Column("tips_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("tax_rate BETWEEN 0 AND 100", name=op.f("ck_locations_tax_rate_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_table(
        "lockouts",
        sa.Column("policy", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("policy", "subject", name=op.f("pk_lockouts")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role", sa.Enum("kiosk", "desk", name="devicerole", native_enum=False, length=32), nullable=False
        ),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_devices_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_table(
        "membership_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("period_days", sa.Integer(), nullable=False),
        sa.Column("covered_service_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("required_pet_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("period_days > 0", name=op.f("ck_membership_plans_period_positive")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_membership_plans_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_membership_plans_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_plans")),
    )
    op.create_index(
        op.f("ix_membership_plans_location_id"), "membership_plans", ["location_id"], unique=False
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("qr_token", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_outbox_messages_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        "ix_outbox_messages_unsent",
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "owner_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column(
            "date_order",
            sa.Enum("mdy", "dmy", "ymd", name="dateorder", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "weight_unit", sa.Enum("lb", "kg", name="weightunit", native_enum=False, length=32), nullable=True
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploaded",
                "previewing",
                "preview_failed",
                "ready",
                "importing",
                "import_failed",
                "completed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("report", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "date_order_required",
                "weight_unit_required",
                "interrupted",
                name="importerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_owner_imports_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owner_imports")),
        sa.UniqueConstraint("job_id", name=op.f("uq_owner_imports_job_id")),
    )
    op.create_table(
        "owners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("emergency_contact", sa.Text(), nullable=True),
        sa.Column("waiver_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_customer_ref", sa.Text(), nullable=True),
        sa.Column("owner_qr_token", sa.Text(), nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("lower(first_name || ' ' || last_name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_terms",
            postgresql.TSVECTOR(),
            sa.Computed(
                "array_to_tsvector(array_remove(regexp_split_to_array(lower(regexp_replace(normalize(first_name||','||last_name||','||coalesce(email,'')||','||right(substr(phone,2),3)||','||right(substr(phone,2),4)||','||right(substr(phone,2),5)||','||right(substr(phone,2),6)||','||right(substr(phone,2),7)||','||right(substr(phone,2),8)||','||right(substr(phone,2),9)||','||right(substr(phone,2),10)||','||right(substr(phone,2),11)||','||right(substr(phone,2),12)||','||right(substr(phone,2),13)||','||right(substr(phone,2),14)||','||right(substr(phone,2),15),NFD),'[\\u0300-\\u036f]','','g')),'[\\s,\\u0027\\u2019-]+'),''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("phone ~ '^[+][1-9][0-9]+$'", name=op.f("ck_owners_phone_e164")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_owners_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owners")),
        sa.UniqueConstraint("location_id", "email", name=op.f("uq_owners_location_id_email")),
        sa.UniqueConstraint("location_id", "phone", name=op.f("uq_owners_location_id_phone")),
        sa.UniqueConstraint("owner_qr_token", name=op.f("uq_owners_owner_qr_token")),
    )
    op.create_index(
        op.f("ix_owners_location_id_sort_name_id"), "owners", ["location_id", "sort_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_owners_search_terms"),
        "owners",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("room_type", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_rooms_capacity_positive")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_rooms_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
    )
    op.create_index(op.f("ix_rooms_location_id"), "rooms", ["location_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("required_pet_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("room_type", sa.Text(), nullable=False),
        sa.Column("skill_tag", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_services_duration_positive")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_services_price_not_negative")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_services_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_location_id"), "services", ["location_id"], unique=False)
    op.create_table(
        "staff",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("badge_token", sa.Text(), nullable=False),
        sa.Column("skill_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("NOT (archived AND active)", name=op.f("ck_staff_archived_is_inactive")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_staff_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff")),
        sa.UniqueConstraint("badge_token", name=op.f("uq_staff_badge_token")),
    )
    op.create_index(
        "uq_staff_pin",
        "staff",
        ["location_id", "pin_hash"],
        unique=True,
        postgresql_where=sa.text("NOT archived"),
    )
    op.create_table(
        "access_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("owner", "staff", "admin", name="sessionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "staff_method",
            sa.Enum("qr", "pin", "manual", name="clockmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'owner') = (owner_id IS NOT NULL)", name=op.f("ck_access_sessions_owner_matches_kind")
        ),
        sa.CheckConstraint(
            "(kind = 'staff') = (staff_id IS NOT NULL)", name=op.f("ck_access_sessions_staff_matches_kind")
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_access_sessions_device_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_access_sessions_owner_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_access_sessions_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_access_sessions_token_hash")),
    )
    op.create_table(
        "add_ons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("skill_tag", sa.Text(), nullable=False),
        sa.Column("room_type", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_min > 0", name=op.f("ck_add_ons_duration_positive")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_add_ons_price_not_negative")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_add_ons_location_id")),
        sa.ForeignKeyConstraint(["service_id"], ["services.id"], name=op.f("fk_add_ons_service_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_add_ons")),
    )
    op.create_index(op.f("ix_add_ons_service_id"), "add_ons", ["service_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column("actor_staff_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_staff_id"], ["staff.id"], name=op.f("fk_audit_entries_actor_staff_id")
        ),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_audit_entries_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_record_id"), "audit_entries", ["record_id"], unique=False)
    op.create_table(
        "card_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("page_token", sa.Uuid(), nullable=False),
        sa.Column("provider_entry_ref", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_card_entries_location_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_card_entries_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_entries")),
        sa.UniqueConstraint("page_token", name=op.f("uq_card_entries_page_token")),
    )
    op.create_index(op.f("ix_card_entries_expires_at"), "card_entries", ["expires_at"], unique=False)
    op.create_table(
        "membership_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("yesno", "text", "choice", name="questionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_membership_questions_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["membership_plans.id"], name=op.f("fk_membership_questions_plan_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_questions")),
    )
    op.create_index(
        op.f("ix_membership_questions_plan_id"), "membership_questions", ["plan_id"], unique=False
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("membership", "checkout", name="paymentpurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum("card", "cash", "terminal", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("line_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("tax", sa.Numeric(), nullable=False),
        sa.Column("tip", sa.Numeric(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("provider_intent_id", sa.Text(), nullable=True),
        sa.Column("provider_card_ref", sa.Text(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("last_four", sa.Text(), nullable=True),
        sa.Column("confirmed_by_id", sa.Uuid(), nullable=True),
        sa.Column("tip_staff_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("plan_period_days", sa.Integer(), nullable=True),
        sa.Column("new_card_pin_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount = subtotal + tax + tip", name=op.f("ck_payments_amount_is_sum")),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(["confirmed_by_id"], ["staff.id"], name=op.f("fk_payments_confirmed_by_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_payments_location_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_payments_owner_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["membership_plans.id"], name=op.f("fk_payments_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("owner_id", "idempotency_key", name=op.f("uq_payments_owner_id_idempotency_key")),
    )
    op.create_index(
        op.f("ix_payments_location_id_created_at"), "payments", ["location_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_payments_pending",
        "payments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "pets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "species",
            sa.Enum("dog", "cat", "other", name="species", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("sex", sa.Enum("female", "male", name="sex", native_enum=False, length=32), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("weight_kg", sa.Numeric(), nullable=True),
        sa.Column("fixed", sa.Boolean(), nullable=True),
        sa.Column("rabies_expiry", sa.Date(), nullable=True),
        sa.Column("vaccine_expiry", sa.Date(), nullable=True),
        sa.Column("vaccines_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column(
            "search_terms",
            postgresql.TSVECTOR(),
            sa.Computed(
                "array_to_tsvector(array_remove(regexp_split_to_array(lower(regexp_replace(normalize(name,NFD),'[\\u0300-\\u036f]','','g')),'[\\s,\\u0027\\u2019-]+'),''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("weight_kg > 0", name=op.f("ck_pets_weight_positive")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_pets_location_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_pets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pets")),
    )
    op.create_index(op.f("ix_pets_owner_id"), "pets", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_pets_search_terms"),
        "pets",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_card_ref", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_four", sa.Text(), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_saved_cards_location_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_saved_cards_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
        sa.UniqueConstraint(
            "owner_id", "provider_card_ref", name=op.f("uq_saved_cards_owner_id_provider_card_ref")
        ),
    )
    op.create_table(
        "staff_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "general",
                "lookup",
                "registration",
                "pets",
                "check_in",
                "add_ons",
                "walk_in",
                "membership",
                "check_out",
                "payment",
                name="alerttopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_staff_alerts_device_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_staff_alerts_location_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_alerts")),
    )
    op.create_index(
        "uq_staff_alerts_open",
        "staff_alerts",
        ["location_id", "device_id"],
        unique=True,
        postgresql_where=sa.text("dismissed_at IS NULL"),
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "method",
            sa.Enum("qr", "pin", "manual", name="clockmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("clock_out >= clock_in", name=op.f("ck_time_entries_duration_not_negative")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_time_entries_location_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_time_entries_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
    )
    op.create_index(
        op.f("ix_time_entries_location_id_clock_in"),
        "time_entries",
        ["location_id", "clock_in"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_needs_review",
        "time_entries",
        ["location_id"],
        unique=False,
        postgresql_where=sa.text("needs_review"),
    )
    op.create_index(
        "ix_time_entries_open",
        "time_entries",
        ["location_id"],
        unique=False,
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_index(
        op.f("ix_time_entries_staff_id_clock_in"), "time_entries", ["staff_id", "clock_in"], unique=False
    )
    op.create_index(
        "uq_time_entries_open",
        "time_entries",
        ["staff_id"],
        unique=True,
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("booked", "walkin", name="appointmentsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "checked_in",
                "checked_out",
                "cancelled",
                "no_show",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('"end" > start', name=op.f("ck_appointments_duration_positive")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_appointments_location_id")),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_appointments_pet_id")),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_appointments_room_id")),
        sa.ForeignKeyConstraint(["service_id"], ["services.id"], name=op.f("fk_appointments_service_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_appointments_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_location_id_start"), "appointments", ["location_id", "start"], unique=False
    )
    op.create_index(op.f("ix_appointments_pet_id_start"), "appointments", ["pet_id", "start"], unique=False)
    op.create_index(
        "ix_appointments_scheduled",
        "appointments",
        ["end"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "clock_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action", sa.Enum("in", "out", name="clockaction", native_enum=False, length=32), nullable=True
        ),
        sa.Column(
            "method",
            sa.Enum("qr", "pin", "manual", name="clockmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_entry_id", sa.Uuid(), nullable=True),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "malformed_event",
                "unknown_pin",
                "unknown_badge",
                "pin_limit_reached",
                "implausible_time",
                "already_clocked_in",
                "not_clocked_in",
                "stale_entry",
                "entry_overlap",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "time_entry_id IS NOT NULL OR rejection_reason IS NOT NULL",
            name=op.f("ck_clock_events_has_outcome"),
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_clock_events_device_id")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_clock_events_location_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_clock_events_staff_id")),
        sa.ForeignKeyConstraint(
            ["time_entry_id"], ["time_entries.id"], name=op.f("fk_clock_events_time_entry_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_events")),
        sa.UniqueConstraint("location_id", "event_id", name=op.f("uq_clock_events_location_id_event_id")),
    )
    op.create_index(
        op.f("ix_clock_events_device_id_created_at"),
        "clock_events",
        ["device_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_clock_events_pending_review",
        "clock_events",
        ["location_id"],
        unique=False,
        postgresql_where=sa.text("rejection_reason IS NOT NULL AND reviewed_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "expired", "cancelled", name="membershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_on >= starts_on", name=op.f("ck_memberships_period_not_negative")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_memberships_location_id")),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_memberships_pet_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["membership_plans.id"], name=op.f("fk_memberships_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(
        "ix_memberships_active",
        "memberships",
        ["location_id", "ends_on"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_memberships_pet_id"), "memberships", ["pet_id"], unique=False)
    op.create_index(
        "uq_memberships_active",
        "memberships",
        ["pet_id", "plan_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "pet_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("portrait", "vaccine_certificate", name="photokind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_pet_photos_location_id")),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_pet_photos_pet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pet_photos")),
        sa.UniqueConstraint("pet_id", "kind", name=op.f("uq_pet_photos_pet_id_kind")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_refund_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_refunds_amount_positive")),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_refunds_location_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint(
            "payment_id", "idempotency_key", name=op.f("uq_refunds_payment_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_refunds_location_id_created_at"), "refunds", ["location_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_refunds_pending",
        "refunds",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "time_entry_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("previous_clock_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_time_entry_corrections_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id"], ["time_entries.id"], name=op.f("fk_time_entry_corrections_time_entry_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry_corrections")),
    )
    op.create_index(
        op.f("ix_time_entry_corrections_time_entry_id"),
        "time_entry_corrections",
        ["time_entry_id"],
        unique=False,
    )
    op.create_table(
        "tip_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_tip_shares_location_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_tip_shares_payment_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_tip_shares_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tip_shares")),
    )
    op.create_index(
        op.f("ix_tip_shares_location_id_created_at"),
        "tip_shares",
        ["location_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_tip_shares_payment_id"), "tip_shares", ["payment_id"], unique=False)
    op.create_table(
        "appointment_add_ons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("add_on_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('"end" > start', name=op.f("ck_appointment_add_ons_duration_positive")),
        sa.ForeignKeyConstraint(["add_on_id"], ["add_ons.id"], name=op.f("fk_appointment_add_ons_add_on_id")),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_appointment_add_ons_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_appointment_add_ons_location_id")
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_appointment_add_ons_room_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_appointment_add_ons_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointment_add_ons")),
        sa.UniqueConstraint(
            "appointment_id", "add_on_id", name=op.f("uq_appointment_add_ons_appointment_id_add_on_id")
        ),
    )
    op.create_index(
        op.f("ix_appointment_add_ons_location_id_start"),
        "appointment_add_ons",
        ["location_id", "start"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="visitstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("service_id", sa.Uuid(), nullable=True),
        sa.Column("service_name", sa.Text(), nullable=True),
        sa.Column("service_price", sa.Numeric(), nullable=True),
        sa.Column("plan_name", sa.Text(), nullable=True),
        sa.Column("adjusted_price", sa.Numeric(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (checked_out_at IS NOT NULL)", name=op.f("ck_visits_closed_has_time")
        ),
        sa.CheckConstraint("adjusted_price >= 0", name=op.f("ck_visits_adjusted_price_not_negative")),
        sa.CheckConstraint(
            "appointment_id IS NOT NULL OR membership_id IS NOT NULL", name=op.f("ck_visits_has_purpose")
        ),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_visits_appointment_id")
        ),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_visits_location_id")),
        sa.ForeignKeyConstraint(["membership_id"], ["memberships.id"], name=op.f("fk_visits_membership_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["owners.id"], name=op.f("fk_visits_owner_id")),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_visits_pet_id")),
        sa.ForeignKeyConstraint(["service_id"], ["services.id"], name=op.f("fk_visits_service_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
        sa.UniqueConstraint("appointment_id", name=op.f("uq_visits_appointment_id")),
    )
    op.create_index(
        "ix_visits_open", "visits", ["location_id"], unique=False, postgresql_where=sa.text("status = 'open'")
    )
    op.create_index(
        op.f("ix_visits_owner_id_checked_in_at"), "visits", ["owner_id", "checked_in_at"], unique=False
    )
    op.create_index(
        "uq_visits_open_membership",
        "visits",
        ["membership_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open' AND appointment_id IS NULL"),
    )
    op.create_index(
        "uq_visits_open_service",
        "visits",
        ["pet_id", "service_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "payment_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(visit_id IS NULL) <> (plan_id IS NULL)", name=op.f("ck_payment_claims_one_target")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_payment_claims_payment_id")),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_payment_claims_pet_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["membership_plans.id"], name=op.f("fk_payment_claims_plan_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_payment_claims_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_claims")),
        sa.UniqueConstraint("pet_id", "plan_id", name=op.f("uq_payment_claims_pet_id_plan_id")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_payment_claims_visit_id")),
    )
    op.create_index(op.f("ix_payment_claims_payment_id"), "payment_claims", ["payment_id"], unique=False)
    op.create_table(
        "ready_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_ready_notices_location_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_ready_notices_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ready_notices")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_ready_notices_visit_id")),
    )


def downgrade() -> None:
    op.drop_table("ready_notices")
    op.drop_index(op.f("ix_payment_claims_payment_id"), table_name="payment_claims")
    op.drop_table("payment_claims")
    op.drop_index("uq_visits_open_service", table_name="visits", postgresql_where=sa.text("status = 'open'"))
    op.drop_index(
        "uq_visits_open_membership",
        table_name="visits",
        postgresql_where=sa.text("status = 'open' AND appointment_id IS NULL"),
    )
    op.drop_index(op.f("ix_visits_owner_id_checked_in_at"), table_name="visits")
    op.drop_index("ix_visits_open", table_name="visits", postgresql_where=sa.text("status = 'open'"))
    op.drop_table("visits")
    op.drop_index(op.f("ix_appointment_add_ons_location_id_start"), table_name="appointment_add_ons")
    op.drop_table("appointment_add_ons")
    op.drop_index(op.f("ix_tip_shares_payment_id"), table_name="tip_shares")
    op.drop_index(op.f("ix_tip_shares_location_id_created_at"), table_name="tip_shares")
    op.drop_table("tip_shares")
    op.drop_index(op.f("ix_time_entry_corrections_time_entry_id"), table_name="time_entry_corrections")
    op.drop_table("time_entry_corrections")
    op.drop_index("ix_refunds_pending", table_name="refunds", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index(op.f("ix_refunds_location_id_created_at"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_table("pet_photos")
    op.drop_index(
        "uq_memberships_active", table_name="memberships", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index(op.f("ix_memberships_pet_id"), table_name="memberships")
    op.drop_index(
        "ix_memberships_active", table_name="memberships", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_table("memberships")
    op.drop_index(
        "ix_clock_events_pending_review",
        table_name="clock_events",
        postgresql_where=sa.text("rejection_reason IS NOT NULL AND reviewed_at IS NULL"),
    )
    op.drop_index(op.f("ix_clock_events_device_id_created_at"), table_name="clock_events")
    op.drop_table("clock_events")
    op.drop_index(
        "ix_appointments_scheduled",
        table_name="appointments",
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.drop_index(op.f("ix_appointments_pet_id_start"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_location_id_start"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(
        "uq_time_entries_open", table_name="time_entries", postgresql_where=sa.text("clock_out IS NULL")
    )
    op.drop_index(op.f("ix_time_entries_staff_id_clock_in"), table_name="time_entries")
    op.drop_index(
        "ix_time_entries_open", table_name="time_entries", postgresql_where=sa.text("clock_out IS NULL")
    )
    op.drop_index(
        "ix_time_entries_needs_review", table_name="time_entries", postgresql_where=sa.text("needs_review")
    )
    op.drop_index(op.f("ix_time_entries_location_id_clock_in"), table_name="time_entries")
    op.drop_table("time_entries")
    op.drop_index(
        "uq_staff_alerts_open", table_name="staff_alerts", postgresql_where=sa.text("dismissed_at IS NULL")
    )
    op.drop_table("staff_alerts")
    op.drop_table("saved_cards")
    op.drop_index(
        op.f("ix_pets_search_terms"),
        table_name="pets",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_pets_owner_id"), table_name="pets")
    op.drop_table("pets")
    op.drop_index(
        "ix_payments_pending", table_name="payments", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_payments_location_id_created_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_membership_questions_plan_id"), table_name="membership_questions")
    op.drop_table("membership_questions")
    op.drop_index(op.f("ix_card_entries_expires_at"), table_name="card_entries")
    op.drop_table("card_entries")
    op.drop_index(op.f("ix_audit_entries_record_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_add_ons_service_id"), table_name="add_ons")
    op.drop_table("add_ons")
    op.drop_table("access_sessions")
    op.drop_index("uq_staff_pin", table_name="staff", postgresql_where=sa.text("NOT archived"))
    op.drop_table("staff")
    op.drop_index(op.f("ix_services_location_id"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_rooms_location_id"), table_name="rooms")
    op.drop_table("rooms")
    op.drop_index(
        op.f("ix_owners_search_terms"),
        table_name="owners",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_owners_location_id_sort_name_id"), table_name="owners")
    op.drop_table("owners")
    op.drop_table("owner_imports")
    op.drop_index(
        "ix_outbox_messages_unsent", table_name="outbox_messages", postgresql_where=sa.text("sent_at IS NULL")
    )
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_membership_plans_location_id"), table_name="membership_plans")
    op.drop_table("membership_plans")
    op.drop_table("devices")
    op.drop_table("lockouts")
    op.drop_table("locations")
    op.drop_table("administrators")
