"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "magic_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_magic_codes")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "reminder_opt_outs",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_reminder_opt_outs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unlock_purchased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("guests_revision", sa.Integer(), nullable=False),
        sa.Column("occasion_id", sa.Text(), nullable=False),
        sa.Column("design_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("host_name", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("potluck", sa.Boolean(), nullable=False),
        sa.Column("show_attendees", sa.Boolean(), nullable=False),
        sa.Column("group_link_enabled", sa.Boolean(), nullable=False),
        sa.Column("email_reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("links_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("group_token", sa.Text(), nullable=True),
        sa.Column("group_text_token", sa.Text(), nullable=True),
        sa.Column("group_link_shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("details_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_sequence", sa.Integer(), nullable=False),
        sa.Column("reused_from_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_events_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("group_text_token", name=op.f("uq_events_group_text_token")),
        sa.UniqueConstraint("group_token", name=op.f("uq_events_group_token")),
    )
    op.create_index(op.f("ix_events_owner_id"), "events", ["owner_id"], unique=False)
    op.create_index(op.f("ix_events_start_at"), "events", ["start_at"], unique=False)
    op.create_table(
        "guest_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_guest_lists_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_lists")),
    )
    op.create_index(op.f("ix_guest_lists_owner_id"), "guest_lists", ["owner_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tombstones_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "document_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_reset_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "dishes",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity_needed", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity_needed > 0", name=op.f("ck_dishes_quantity_needed_positive")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_dishes_events"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "id", name=op.f("pk_dishes")),
    )
    op.create_table(
        "guests",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "contacts",
                "paste",
                "list",
                "group",
                name="guestsource",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sent_via",
            sa.Enum("sms", "email", "link", name="sentvia", native_enum=False, length=16),
            nullable=True,
        ),
        sa.Column("group_texted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_count", sa.Integer(), nullable=False),
        sa.Column("thanked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_guests_events"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "id", name=op.f("pk_guests")),
    )
    op.create_table(
        "thank_you_photos",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_thank_you_photos_events"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "id", name=op.f("pk_thank_you_photos")),
    )
    op.create_table(
        "thank_yous",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_thank_yous_events"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_thank_yous")),
    )
    op.create_table(
        "dish_claims",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("dish_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_dish_claims_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["event_id", "dish_id"],
            ["dishes.event_id", "dishes.id"],
            name=op.f("fk_dish_claims_dishes"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "guest_id"],
            ["guests.event_id", "guests.id"],
            name=op.f("fk_dish_claims_guests"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", "guest_id", "dish_id", name=op.f("pk_dish_claims")),
    )
    op.create_table(
        "guest_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "personal",
                "alias",
                "group_text",
                name="guesttokenkind",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id", "guest_id"],
            ["guests.event_id", "guests.id"],
            name=op.f("fk_guest_tokens_guests"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_guest_tokens")),
        sa.UniqueConstraint(
            "event_id", "idempotency_key", name=op.f("uq_guest_tokens_event_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_guest_tokens_event_id_guest_id"),
        "guest_tokens",
        ["event_id", "guest_id"],
        unique=False,
    )
    op.create_index(
        "ix_guest_tokens_personal",
        "guest_tokens",
        ["event_id", "guest_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'personal'"),
    )
    op.create_table(
        "replies",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("yes", "no", "maybe", name="replystatus", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("companion_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note_to_host", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("party_size > 0", name=op.f("ck_replies_party_size_positive")),
        sa.ForeignKeyConstraint(
            ["event_id", "guest_id"],
            ["guests.event_id", "guests.id"],
            name=op.f("fk_replies_guests"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", "guest_id", name=op.f("pk_replies")),
    )
    op.create_table(
        "sent_records",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("guest_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "reminder",
                "update",
                "thankYou",
                name="sentkind",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column(
            "sent_via",
            sa.Enum("sms", "email", "link", name="sentvia", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("is_group_text", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id", "guest_id"],
            ["guests.event_id", "guests.id"],
            name=op.f("fk_sent_records_guests"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", "guest_id", "id", name=op.f("pk_sent_records")),
    )


def downgrade() -> None:
    op.drop_table("sent_records")
    op.drop_table("replies")
    op.drop_index(
        "ix_guest_tokens_personal",
        table_name="guest_tokens",
        postgresql_where=sa.text("kind = 'personal'"),
    )
    op.drop_index(op.f("ix_guest_tokens_event_id_guest_id"), table_name="guest_tokens")
    op.drop_table("guest_tokens")
    op.drop_table("dish_claims")
    op.drop_table("thank_yous")
    op.drop_table("thank_you_photos")
    op.drop_table("guests")
    op.drop_table("dishes")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_guest_lists_owner_id"), table_name="guest_lists")
    op.drop_table("guest_lists")
    op.drop_index(op.f("ix_events_start_at"), table_name="events")
    op.drop_index(op.f("ix_events_owner_id"), table_name="events")
    op.drop_table("events")
    op.drop_table("users")
    op.drop_table("reminder_opt_outs")
    op.drop_table("rate_limit_counters")
    op.drop_table("magic_codes")
