"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

APPEND_ONLY_TABLES = [
    "audit_events",
    "bond_coupon_payments",
    "financing_application_events",
    "fund_navs",
    "gold_movements",
    "incoming_transfers",
    "institution_payouts",
    "ledger_entries",
    "pawn_entries",
    "qr_refunds",
    "zakat_records",
]


def upgrade() -> None:
    op.create_table(
        "balance_snapshots",
        sa.Column("last_entry_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("balances", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("last_entry_id", name=op.f("pk_balance_snapshots")),
    )
    op.create_table(
        "billers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "education",
                "electricity_token",
                "ewallet",
                "electricity_bill",
                "airtime",
                "data",
                "water",
                "bpjs",
                "internet",
                name="billercategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("number_label", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "number_format",
            sa.Enum("digits", "phone", name="numberformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("min_digit_count", sa.BigInteger(), nullable=False),
        sa.Column("max_digit_count", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("is_oldest_first", sa.Boolean(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billers")),
        sa.UniqueConstraint("code", name=op.f("uq_billers_code")),
    )
    op.create_index(op.f("ix_billers_category_name"), "billers", ["category", "name"], unique=False)
    op.create_table(
        "bond_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("coupon_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("tenor_months", sa.BigInteger(), nullable=False),
        sa.Column("unit", sa.BigInteger(), nullable=False),
        sa.Column("min_units", sa.BigInteger(), nullable=False),
        sa.Column("max_units", sa.BigInteger(), nullable=False),
        sa.Column("offer_start", sa.Date(), nullable=False),
        sa.Column("offer_end", sa.Date(), nullable=False),
        sa.Column("allotment_rate", sa.Numeric(precision=7, scale=6), nullable=True),
        sa.CheckConstraint(
            "allotment_rate BETWEEN 0 AND 1", name=op.f("ck_bond_series_allotment_is_fraction")
        ),
        sa.CheckConstraint(
            "min_units BETWEEN 1 AND max_units", name=op.f("ck_bond_series_units_ordered")
        ),
        sa.CheckConstraint("offer_start <= offer_end", name=op.f("ck_bond_series_window_ordered")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bond_series")),
        sa.UniqueConstraint("code", name=op.f("uq_bond_series_code")),
    )
    op.create_index(op.f("ix_bond_series_offer_end"), "bond_series", ["offer_end"], unique=False)
    op.create_table(
        "card_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_events")),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("national_id", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("occupation", sa.Text(), nullable=True),
        sa.Column(
            "income_band",
            sa.Enum(
                "under_3_million",
                "from_3_to_10_million",
                "from_10_to_25_million",
                "over_25_million",
                name="incomeband",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("account_purpose", sa.Text(), nullable=True),
        sa.Column(
            "kyc_status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="kycstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("id", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("pin_fail_count", sa.BigInteger(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("known_device_hash", sa.Text(), nullable=True),
        sa.Column("credentials_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("security_cap_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("phone", name=op.f("uq_customers_phone")),
    )
    op.create_index(
        op.f("ix_customers_full_name"),
        "customers",
        ["full_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"full_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_customers_national_id"),
        "customers",
        ["national_id"],
        unique=True,
        postgresql_where=sa.text("kyc_status = 'approved'"),
    )
    op.create_table(
        "deposit_pool_incomes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("income_per_thousand", sa.Numeric(precision=8, scale=4), nullable=False),
        sa.CheckConstraint(
            "extract(day FROM month) = 1", name=op.f("ck_deposit_pool_incomes_first_of_month")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposit_pool_incomes")),
        sa.UniqueConstraint("month", name=op.f("uq_deposit_pool_incomes_month")),
    )
    op.create_table(
        "funds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("manager", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "money_market",
                "sukuk",
                "mixed",
                "equity",
                name="fundtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("min_purchase", sa.BigInteger(), nullable=False),
        sa.Column("is_on_sale", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_funds")),
        sa.UniqueConstraint("code", name=op.f("uq_funds_code")),
    )
    op.create_table(
        "gold_prices",
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("buy_per_gram", sa.BigInteger(), nullable=False),
        sa.Column("sell_per_gram", sa.BigInteger(), nullable=False),
        sa.Column("is_plausible", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "sell_per_gram BETWEEN 1 AND buy_per_gram",
            name=op.f("ck_gold_prices_spread_not_negative"),
        ),
        sa.PrimaryKeyConstraint("at", name=op.f("pk_gold_prices")),
    )
    op.create_index(
        op.f("ix_gold_prices_at"),
        "gold_prices",
        ["at"],
        unique=False,
        postgresql_where=sa.text("is_plausible"),
    )
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("zakat_licence_number", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutions")),
        sa.UniqueConstraint("name", name=op.f("uq_institutions_name")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "pilgrimage_packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("hajj", "umrah", name="pilgrimagekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("inclusions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("organizer", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("day_count", sa.BigInteger(), nullable=False),
        sa.Column("departure_city", sa.Text(), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pilgrimage_packages")),
    )
    op.create_table(
        "product_settings",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_product_settings")),
    )
    op.create_table(
        "promotions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtitle", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "destination",
            sa.Enum(
                "invest_tab",
                "financing_tab",
                "worship_tab",
                "transfer",
                "qr_pay",
                "bills",
                "add_money",
                "credit_card",
                name="promotiondestination",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "theme",
            sa.Enum("gold", "blue", "green", name="promotiontheme", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotions")),
    )
    op.create_index(
        op.f("ix_promotions_position_id"),
        "promotions",
        ["position", "id"],
        unique=False,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.BigInteger(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_resets_at"), "rate_limit_counters", ["resets_at"], unique=False
    )
    op.create_table(
        "reconciliations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("mismatches", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliations")),
    )
    op.create_index(
        op.f("ix_reconciliations_business_date"), "reconciliations", ["business_date"], unique=False
    )
    op.create_index(
        op.f("ix_reconciliations_created_at_id"),
        "reconciliations",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("reviewer", "administrator", name="staffrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "savings",
                "hajj_savings",
                "deposit",
                name="accounttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "frozen", "closed", name="accountstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("card_last_digits", sa.Text(), nullable=True),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_accounts_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_accounts_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("number", name=op.f("uq_accounts_number")),
    )
    op.create_index(op.f("ix_accounts_customer_id"), "accounts", ["customer_id"], unique=False)
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_audit_events_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_audit_events_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
        info={"append_only": True},
    )
    op.create_index(
        op.f("ix_audit_events_created_at_id"), "audit_events", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_customer_id_created_at_id"),
        "audit_events",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_staff_id_created_at_id"),
        "audit_events",
        ["staff_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "beneficiaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("last_paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_beneficiaries_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beneficiaries")),
        sa.UniqueConstraint(
            "customer_id",
            "bank_code",
            "account_number",
            name=op.f("uq_beneficiaries_customer_id_bank_code_account_number"),
        ),
    )
    op.create_index(
        op.f("ix_beneficiaries_customer_id"),
        "beneficiaries",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("is_saved"),
    )
    op.create_index(
        op.f("ix_beneficiaries_customer_id_last_paid_at"),
        "beneficiaries",
        ["customer_id", "last_paid_at"],
        unique=False,
    )
    op.create_table(
        "bill_inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("biller_id", sa.Uuid(), nullable=False),
        sa.Column(
            "biller_type",
            sa.Enum(
                "education",
                "electricity_token",
                "ewallet",
                "electricity_bill",
                "airtime",
                "data",
                "water",
                "bpjs",
                "internet",
                name="billercategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("biller_name", sa.Text(), nullable=False),
        sa.Column("customer_no", sa.Text(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_bill_inquiries_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bill_inquiries_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_inquiries")),
    )
    op.create_index(
        op.f("ix_bill_inquiries_customer_id_biller_id_customer_no_expires_at"),
        "bill_inquiries",
        ["customer_id", "biller_id", "customer_no", "expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bill_inquiries_expires_at"), "bill_inquiries", ["expires_at"], unique=False
    )
    op.create_table(
        "biller_search_terms",
        sa.Column(
            "category",
            sa.Enum(
                "education",
                "electricity_token",
                "ewallet",
                "electricity_bill",
                "airtime",
                "data",
                "water",
                "bpjs",
                "internet",
                name="billercategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("all_terms", sa.Text(collation="C"), nullable=False),
        sa.Column("biller_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_biller_search_terms_biller_id")
        ),
        sa.PrimaryKeyConstraint(
            "category", "term", "all_terms", "biller_id", name=op.f("pk_biller_search_terms")
        ),
    )
    op.create_index(
        op.f("ix_biller_search_terms_biller_id"), "biller_search_terms", ["biller_id"], unique=False
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("donation", "infaq", name="campaignkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "cause",
            sa.Enum(
                "education",
                "health",
                "disaster_relief",
                "mosque",
                "food",
                "water",
                "other",
                name="campaigncause",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target", sa.BigInteger(), nullable=False),
        sa.Column("collected", sa.BigInteger(), nullable=False),
        sa.Column("donation_count", sa.BigInteger(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_campaigns_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(
        op.f("ix_campaigns_created_at_id"),
        "campaigns",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "customer_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("banking", "onboarding", name="sessionscope", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "end_reason",
            sa.Enum(
                "signed_out",
                "other_device",
                "credentials_changed",
                "expired",
                name="sessionendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_customer_sessions_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_sessions")),
    )
    op.create_index(
        op.f("ix_customer_sessions_customer_id"), "customer_sessions", ["customer_id"], unique=False
    )
    op.create_table(
        "daily_transfer_totals",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_daily_transfer_totals_customer_id")
        ),
        sa.PrimaryKeyConstraint(
            "customer_id", "business_date", name=op.f("pk_daily_transfer_totals")
        ),
    )
    op.create_table(
        "freeze_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_freeze_links_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_freeze_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_freeze_links_token_hash")),
    )
    op.create_index(
        op.f("ix_freeze_links_customer_id"), "freeze_links", ["customer_id"], unique=False
    )
    op.create_table(
        "fund_navs",
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("nav_date", sa.Date(), nullable=False),
        sa.Column("nav", sa.Numeric(precision=22, scale=4), nullable=False),
        sa.CheckConstraint("nav > 0", name=op.f("ck_fund_navs_nav_positive")),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_fund_navs_fund_id")),
        sa.PrimaryKeyConstraint("fund_id", "nav_date", name=op.f("pk_fund_navs")),
        info={"append_only": True},
    )
    op.create_table(
        "gold_holdings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("free_grams", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("reserved_grams", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("pledged_grams", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "least(free_grams, reserved_grams, pledged_grams, cost) >= 0",
            name=op.f("ck_gold_holdings_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_gold_holdings_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gold_holdings")),
        sa.UniqueConstraint("customer_id", name=op.f("uq_gold_holdings_customer_id")),
    )
    op.create_table(
        "gold_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("free", "reserved", "pledged", name="goldbucket", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "destination",
            sa.Enum("free", "reserved", "pledged", name="goldbucket", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("grams", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("cause_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("grams > 0", name=op.f("ck_gold_movements_grams_positive")),
        sa.CheckConstraint(
            "source IS DISTINCT FROM destination", name=op.f("ck_gold_movements_buckets_differ")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_gold_movements_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gold_movements")),
        info={"append_only": True},
    )
    op.create_index(
        op.f("ix_gold_movements_customer_id_created_at_id"),
        "gold_movements",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "institution_balances",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column(
            "fund",
            sa.Enum("zakat", "infaq", "donation", name="givingfund", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("collected", sa.BigInteger(), nullable=False),
        sa.Column("paid_out", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "paid_out <= collected", name=op.f("ck_institution_balances_paid_out_within_collected")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_institution_balances_institution_id"),
        ),
        sa.PrimaryKeyConstraint("institution_id", "fund", name=op.f("pk_institution_balances")),
    )
    op.create_table(
        "institution_payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column(
            "fund",
            sa.Enum("zakat", "infaq", "donation", name="givingfund", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_institution_payouts_institution_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institution_payouts")),
        sa.UniqueConstraint(
            "institution_id",
            "fund",
            "reference",
            name=op.f("uq_institution_payouts_institution_id_fund_reference"),
        ),
        info={"append_only": True},
    )
    op.create_index(
        op.f("ix_institution_payouts_institution_id_fund_created_at_id"),
        "institution_payouts",
        ["institution_id", "fund", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "kyc_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "id_card",
                "selfie",
                "income_proof",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_kyc_documents_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_documents")),
    )
    op.create_index(
        op.f("ix_kyc_documents_customer_id"), "kyc_documents", ["customer_id"], unique=False
    )
    op.create_table(
        "muted_notification_categories",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "security",
                "transaction",
                "reminder",
                "application",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "category <> 'security'", name=op.f("ck_muted_notification_categories_not_security")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_muted_notification_categories_customer_id"),
        ),
        sa.PrimaryKeyConstraint(
            "customer_id", "category", name=op.f("pk_muted_notification_categories")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "security",
                "transaction",
                "reminder",
                "application",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("link", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_notifications_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_customer_id"),
        "notifications",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_customer_id_created_at_id"),
        "notifications",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "portfolio_snapshots",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot_date", sa.Date(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_portfolio_snapshots_customer_id")
        ),
        sa.PrimaryKeyConstraint(
            "customer_id", "snapshot_date", name=op.f("pk_portfolio_snapshots")
        ),
    )
    op.create_table(
        "prayer_settings",
        sa.Column(
            "method",
            sa.Enum(
                "automatic",
                "kemenag",
                "umm_al_qura",
                "muslim_world_league",
                "singapore",
                "egyptian",
                "north_america",
                name="prayermethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("lat", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("lng", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("reminders", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("hijri_offset_days", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_prayer_settings_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_prayer_settings")),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column("payee_key", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_quotes_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(
        op.f("ix_quotes_customer_id_created_at"),
        "quotes",
        ["customer_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_quotes_expires_at"), "quotes", ["expires_at"], unique=False)
    op.create_table(
        "quran_bookmarks",
        sa.Column("surah", sa.BigInteger(), nullable=False),
        sa.Column("ayah", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_quran_bookmarks_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_quran_bookmarks")),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="reviewstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_reviews_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("kind", "subject_id", name=op.f("uq_reviews_kind_subject_id")),
    )
    op.create_index(
        op.f("ix_reviews_created_at_id"),
        "reviews",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reviews_customer_id"), "reviews", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_kind_created_at_id"),
        "reviews",
        ["kind", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_reviews_search_text"),
        "reviews",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "risk_profiles",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "conservative",
                "moderate",
                "aggressive",
                name="risklevel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_risk_profiles_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_risk_profiles")),
    )
    op.create_table(
        "saved_bill_numbers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("biller_id", sa.Uuid(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("known_bills", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reminded_bill_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_saved_bill_numbers_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_saved_bill_numbers_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_bill_numbers")),
        sa.UniqueConstraint(
            "customer_id",
            "biller_id",
            "customer_number",
            name=op.f("uq_saved_bill_numbers_customer_id_biller_id_customer_number"),
        ),
    )
    op.create_index(
        op.f("ix_saved_bill_numbers_next_check_at"),
        "saved_bill_numbers",
        ["next_check_at"],
        unique=False,
    )
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_staff_sessions_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_sessions")),
    )
    op.create_index(
        op.f("ix_staff_sessions_staff_id"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("id", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("device_hash", sa.Text(), nullable=True),
        sa.Column("is_known_device", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("is_phone_verified", sa.Boolean(), nullable=False),
        sa.Column("requires_email", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_email_editable", sa.Boolean(), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("context", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_consumed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_verifications_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verifications")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_verifications_token_hash")),
    )
    op.create_index(
        op.f("ix_verifications_expires_at"), "verifications", ["expires_at"], unique=False
    )
    op.create_table(
        "bond_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("series_code", sa.Text(), nullable=False),
        sa.Column("units", sa.BigInteger(), nullable=False),
        sa.Column("allotted_units", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "ordered",
                "allotted",
                "cancelled",
                "matured",
                name="bondorderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("paid_coupon_count", sa.BigInteger(), nullable=False),
        sa.Column("next_coupon_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "allotted_units BETWEEN 0 AND units", name=op.f("ck_bond_orders_allotment_within_order")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_bond_orders_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bond_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_code"], ["bond_series.code"], name=op.f("fk_bond_orders_series_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bond_orders")),
    )
    op.create_index(
        op.f("ix_bond_orders_customer_id_created_at_id"),
        "bond_orders",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bond_orders_next_coupon_date"),
        "bond_orders",
        ["next_coupon_date"],
        unique=False,
        postgresql_where=sa.text("next_coupon_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bond_orders_series_code_status"),
        "bond_orders",
        ["series_code", "status"],
        unique=False,
    )
    op.create_table(
        "dealers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("account_holder_name", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_dealers_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dealers")),
        sa.UniqueConstraint("account_id", name=op.f("uq_dealers_account_id")),
    )
    op.create_table(
        "deposits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("payout_account_id", sa.Uuid(), nullable=False),
        sa.Column("principal", sa.BigInteger(), nullable=False),
        sa.Column("tenor_months", sa.BigInteger(), nullable=False),
        sa.Column("ratio", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("placement_date", sa.Date(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("maturity_date", sa.Date(), nullable=False),
        sa.Column("rollover", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "matured", "withdrawn", name="depositstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("elapsed_month_count", sa.BigInteger(), nullable=False),
        sa.Column("next_profit_date", sa.Date(), nullable=True),
        sa.Column("profit_received", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_deposits_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_deposits_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["payout_account_id"], ["accounts.id"], name=op.f("fk_deposits_payout_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposits")),
        sa.UniqueConstraint("account_id", name=op.f("uq_deposits_account_id")),
    )
    op.create_index(
        op.f("ix_deposits_customer_id_created_at_id"),
        "deposits",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deposits_next_profit_date"),
        "deposits",
        ["next_profit_date"],
        unique=False,
        postgresql_where=sa.text("next_profit_date IS NOT NULL"),
    )
    op.create_table(
        "financing_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "gold_instalment",
                "gold_pawn",
                "multipurpose",
                "vehicle",
                name="financingproduct",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reviewing",
                "approved",
                "rejected",
                "disbursed",
                "cancelled",
                "expired",
                name="financingapplicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("tenor_months", sa.BigInteger(), nullable=True),
        sa.Column("down_payment", sa.BigInteger(), nullable=False),
        sa.Column("collateral_ref", sa.Uuid(), nullable=True),
        sa.Column("income_document_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("accept_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("order", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["collateral_ref"],
            ["financing_applications.id"],
            name=op.f("fk_financing_applications_collateral_ref"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_financing_applications_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["income_document_id"],
            ["kyc_documents.id"],
            name=op.f("fk_financing_applications_income_document_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_financing_applications")),
    )
    op.create_index(
        op.f("ix_financing_applications_accept_by"),
        "financing_applications",
        ["accept_by"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        op.f("ix_financing_applications_collateral_ref"),
        "financing_applications",
        ["collateral_ref"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'reviewing', 'approved', 'disbursed')"),
    )
    op.create_index(
        op.f("ix_financing_applications_customer_id_created_at_id"),
        "financing_applications",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_financing_applications_customer_id_product"),
        "financing_applications",
        ["customer_id", "product"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'reviewing', 'approved')"),
    )
    op.create_table(
        "fund_holdings",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("units", sa.Numeric(precision=22, scale=4), nullable=False),
        sa.Column("redeeming_units", sa.Numeric(precision=22, scale=4), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("processing_amount", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "redeeming_units BETWEEN 0 AND units",
            name=op.f("ck_fund_holdings_units_cover_redemptions"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_fund_holdings_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_fund_holdings_customer_id")
        ),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_fund_holdings_fund_id")),
        sa.PrimaryKeyConstraint("customer_id", "fund_id", name=op.f("pk_fund_holdings")),
    )
    op.create_table(
        "hajj_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("source_account_id", sa.Uuid(), nullable=False),
        sa.Column("monthly_amount", sa.BigInteger(), nullable=False),
        sa.Column("day_of_month", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_stopped", sa.Boolean(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("next_run", sa.Date(), nullable=False),
        sa.CheckConstraint(
            "day_of_month BETWEEN 1 AND 28", name=op.f("ck_hajj_plans_day_in_every_month")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_hajj_plans_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_hajj_plans_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_account_id"], ["accounts.id"], name=op.f("fk_hajj_plans_source_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hajj_plans")),
        sa.UniqueConstraint("account_id", name=op.f("uq_hajj_plans_account_id")),
    )
    op.create_index(
        op.f("ix_hajj_plans_next_run"),
        "hajj_plans",
        ["next_run"],
        unique=False,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "onboarding_applications",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("has_personal_data", sa.Boolean(), nullable=False),
        sa.Column("contract", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("contract_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejected_steps", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("submission_count", sa.BigInteger(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id_card_id", sa.Uuid(), nullable=True),
        sa.Column("poses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("selfie_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_onboarding_applications_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["id_card_id"], ["kyc_documents.id"], name=op.f("fk_onboarding_applications_id_card_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_onboarding_applications")),
    )
    op.create_table(
        "otps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verification_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_delivered", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["verification_id"],
            ["verifications.id"],
            name=op.f("fk_otps_verification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_otps")),
    )
    op.create_index(
        op.f("ix_otps_next_delivery_at"),
        "otps",
        ["next_delivery_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_delivered"),
    )
    op.create_index(op.f("ix_otps_verification_id"), "otps", ["verification_id"], unique=False)
    op.create_table(
        "outbound_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("sms", "email", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_outbound_messages_notification_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_messages")),
    )
    op.create_index(
        op.f("ix_outbound_messages_next_attempt_at"),
        "outbound_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(
        op.f("ix_outbound_messages_notification_id"),
        "outbound_messages",
        ["notification_id"],
        unique=False,
    )
    op.create_table(
        "recoveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                "cancelled",
                name="recoverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("id", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("has_matched_card", sa.Boolean(), nullable=False),
        sa.Column("has_matched_pin", sa.Boolean(), nullable=False),
        sa.Column("approver_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id_card_id", sa.Uuid(), nullable=True),
        sa.Column("poses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("selfie_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_recoveries_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["id_card_id"], ["kyc_documents.id"], name=op.f("fk_recoveries_id_card_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recoveries")),
    )
    op.create_index(op.f("ix_recoveries_customer_id"), "recoveries", ["customer_id"], unique=False)
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "transfer",
                "qr",
                "bill",
                "topup",
                "invest",
                "financing",
                "donation",
                "zakat",
                "card_payment",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("debit", "credit", name="direction", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "success",
                "failed",
                "reversed",
                name="transactionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("meta", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("related_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("is_outgoing", sa.Boolean(), nullable=False),
        sa.Column("partner_reference", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_count", sa.BigInteger(), nullable=False),
        sa.Column("not_found_since", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "amount >= 0 AND fee >= 0", name=op.f("ck_transactions_amounts_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_transactions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_transactions_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["related_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transactions_related_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint(
            "customer_id",
            "idempotency_key",
            name=op.f("uq_transactions_customer_id_idempotency_key"),
        ),
        sa.UniqueConstraint("quote_id", name=op.f("uq_transactions_quote_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_transactions_reference")),
    )
    op.create_index(
        op.f("ix_transactions_account_id_created_at_id"),
        "transactions",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_transactions_created_at",
        "transactions",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
        postgresql_with={"autosummarize": "on"},
    )
    op.create_index(
        op.f("ix_transactions_customer_id_created_at_id"),
        "transactions",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_customer_id_type_created_at_id"),
        "transactions",
        ["customer_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_next_check_at"),
        "transactions",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_transactions_search",
        "transactions",
        [
            "customer_id",
            sa.literal_column(
                "(((' ' || counterparty) || ' ') || coalesce(meta ->> 'note', ''))"
            ).label("search_text"),
        ],
        unique=False,
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "bill_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("biller_id", sa.Uuid(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("inquiry_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_bill_payments_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bill_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["id"],
            ["transactions.id"],
            name=op.f("fk_bill_payments_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_payments")),
        sa.UniqueConstraint("inquiry_id", name=op.f("uq_bill_payments_inquiry_id")),
    )
    op.create_index(
        "ix_bill_payments_history",
        "bill_payments",
        ["customer_id", "biller_id", "customer_number", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "bond_coupon_payments",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["bond_orders.id"], name=op.f("fk_bond_coupon_payments_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_bond_coupon_payments_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("order_id", "number", name=op.f("pk_bond_coupon_payments")),
        info={"append_only": True},
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_card_id", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("masked_number", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("issued", "active", "blocked", name="cardstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_frozen", sa.Boolean(), nullable=False),
        sa.Column("limit", sa.BigInteger(), nullable=False),
        sa.Column("available", sa.BigInteger(), nullable=False),
        sa.Column("outstanding", sa.BigInteger(), nullable=False),
        sa.Column("bill_amount", sa.BigInteger(), nullable=False),
        sa.Column("min_payment", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_freeze_pending", sa.Boolean(), nullable=False),
        sa.Column("reminded_due_date", sa.Date(), nullable=True),
        sa.Column("last_payment_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_cards_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["last_payment_id"],
            ["transactions.id"],
            name=op.f("fk_cards_last_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("customer_id", name=op.f("uq_cards_customer_id")),
    )
    op.create_index(
        op.f("ix_cards_due_date"),
        "cards",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("bill_amount > 0"),
    )
    op.create_index(
        op.f("ix_cards_sync_due_at"),
        "cards",
        ["sync_due_at"],
        unique=False,
        postgresql_where=sa.text("sync_due_at IS NOT NULL"),
    )
    op.create_table(
        "deposit_profit_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("deposit_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("income_month", sa.Date(), nullable=False),
        sa.Column("ratio", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("net_amount", sa.BigInteger(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_deposit_profit_shares_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["deposit_id"], ["deposits.id"], name=op.f("fk_deposit_profit_shares_deposit_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_deposit_profit_shares_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposit_profit_shares")),
        sa.UniqueConstraint(
            "deposit_id", "due_date", name=op.f("uq_deposit_profit_shares_deposit_id_due_date")
        ),
    )
    op.create_index(
        op.f("ix_deposit_profit_shares_id"),
        "deposit_profit_shares",
        ["id"],
        unique=False,
        postgresql_where=sa.text("net_amount IS NULL"),
    )
    op.create_index(
        op.f("ix_deposit_profit_shares_income_month_net_amount"),
        "deposit_profit_shares",
        ["income_month", "net_amount"],
        unique=False,
    )
    op.create_table(
        "financing_application_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reviewing",
                "approved",
                "rejected",
                "disbursed",
                "cancelled",
                "expired",
                name="financingapplicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["financing_applications.id"],
            name=op.f("fk_financing_application_events_application_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_financing_application_events")),
        sa.UniqueConstraint(
            "application_id",
            "status",
            name=op.f("uq_financing_application_events_application_id_status"),
        ),
        info={"append_only": True},
    )
    op.create_table(
        "financing_schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("principal", sa.BigInteger(), nullable=False),
        sa.Column("paid", sa.Boolean(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["financing_applications.id"],
            name=op.f("fk_financing_schedules_application_id"),
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_financing_schedules_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_financing_schedules")),
        sa.UniqueConstraint(
            "application_id", "number", name=op.f("uq_financing_schedules_application_id_number")
        ),
    )
    op.create_table(
        "fund_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("purchase", "redemption", name="fundorderside", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("trade_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column("units", sa.Numeric(precision=22, scale=4), nullable=True),
        sa.Column("nav", sa.Numeric(precision=22, scale=4), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("request_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_fund_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_fund_orders_fund_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_fund_orders_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fund_orders")),
        sa.UniqueConstraint(
            "customer_id", "request_key", name=op.f("uq_fund_orders_customer_id_request_key")
        ),
    )
    op.create_index(
        op.f("ix_fund_orders_customer_id_fund_id_created_at_id"),
        "fund_orders",
        ["customer_id", "fund_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_fund_orders_id"),
        "fund_orders",
        ["id"],
        unique=False,
        postgresql_where=sa.text("nav IS NULL"),
    )
    op.create_table(
        "hajj_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "success",
                "retrying",
                "skipped",
                "cancelled",
                name="hajjrunstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "insufficient_funds",
                "account_unavailable",
                name="hajjrunfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_hajj_runs_customer_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["hajj_plans.id"], name=op.f("fk_hajj_runs_plan_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_hajj_runs_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hajj_runs")),
        sa.UniqueConstraint("plan_id", "due_date", name=op.f("uq_hajj_runs_plan_id_due_date")),
    )
    op.create_index(
        op.f("ix_hajj_runs_customer_id_created_at_id"),
        "hajj_runs",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hajj_runs_plan_id_period"),
        "hajj_runs",
        ["plan_id", "period"],
        unique=True,
        postgresql_where=sa.text("status = 'success'"),
    )
    op.create_table(
        "incoming_transfers",
        sa.Column("partner_reference", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_incoming_transfers_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("partner_reference", name=op.f("pk_incoming_transfers")),
        info={"append_only": True},
    )
    op.create_table(
        "instalment_contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "gold_instalment",
                "gold_pawn",
                "multipurpose",
                "vehicle",
                name="financingproduct",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "paid_off",
                "settled_early",
                "pawned",
                name="instalmentcontractstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("tenor_months", sa.BigInteger(), nullable=False),
        sa.Column("monthly_amount", sa.BigInteger(), nullable=False),
        sa.Column("margin", sa.BigInteger(), nullable=False),
        sa.Column("grams", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("paid_count", sa.BigInteger(), nullable=False),
        sa.Column("paid_amount", sa.BigInteger(), nullable=False),
        sa.Column("remaining_amount", sa.BigInteger(), nullable=False),
        sa.Column("remaining_principal", sa.BigInteger(), nullable=False),
        sa.Column("waived_margin", sa.BigInteger(), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=True),
        sa.Column("next_notice_date", sa.Date(), nullable=True),
        sa.Column("next_debit_date", sa.Date(), nullable=True),
        sa.Column("debit_account_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_instalment_contracts_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["debit_account_id"],
            ["accounts.id"],
            name=op.f("fk_instalment_contracts_debit_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["financing_applications.id"], name=op.f("fk_instalment_contracts_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_instalment_contracts")),
    )
    op.create_index(
        op.f("ix_instalment_contracts_customer_id"),
        "instalment_contracts",
        ["customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_instalment_contracts_next_debit_date"),
        "instalment_contracts",
        ["next_debit_date"],
        unique=False,
        postgresql_where=sa.text("next_debit_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_instalment_contracts_next_notice_date"),
        "instalment_contracts",
        ["next_notice_date"],
        unique=False,
        postgresql_where=sa.text("next_notice_date IS NOT NULL"),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("bank_account", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(account_id IS NULL) <> (bank_account IS NULL)",
            name=op.f("ck_ledger_entries_one_account"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_ledger_entries_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_ledger_entries_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        info={"append_only": True},
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_created_at"),
        "ledger_entries",
        ["account_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_bank_account_created_at"),
        "ledger_entries",
        ["bank_account", "created_at"],
        unique=False,
        postgresql_where=sa.text("bank_account IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_transaction_id"), "ledger_entries", ["transaction_id"], unique=False
    )
    op.create_table(
        "pawns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "redeemed",
                "sold",
                "shortfall",
                name="pawnstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("grams", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("principal", sa.BigInteger(), nullable=False),
        sa.Column("appraised_value", sa.BigInteger(), nullable=False),
        sa.Column("storage_fee_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("storage_fee", sa.BigInteger(), nullable=False),
        sa.Column("charged_through", sa.Date(), nullable=False),
        sa.Column("unpaid_fee", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("next_notice_date", sa.Date(), nullable=True),
        sa.Column("sale_notice_id", sa.Uuid(), nullable=True),
        sa.Column("sold_grams", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.CheckConstraint(
            "principal >= 0 AND unpaid_fee >= 0", name=op.f("ck_pawns_debt_not_negative")
        ),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_pawns_account_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_pawns_customer_id")
        ),
        sa.ForeignKeyConstraint(["id"], ["financing_applications.id"], name=op.f("fk_pawns_id")),
        sa.ForeignKeyConstraint(
            ["sale_notice_id"], ["notifications.id"], name=op.f("fk_pawns_sale_notice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pawns")),
    )
    op.create_index(op.f("ix_pawns_customer_id"), "pawns", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_pawns_due_date"),
        "pawns",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_pawns_next_notice_date"),
        "pawns",
        ["next_notice_date"],
        unique=False,
        postgresql_where=sa.text("next_notice_date IS NOT NULL"),
    )
    op.create_table(
        "pending_bills",
        sa.Column("biller_id", sa.Uuid(), nullable=False),
        sa.Column("customer_number", sa.Text(), nullable=False),
        sa.Column("bill_id", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_pending_bills_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_pending_bills_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint(
            "biller_id", "customer_number", "bill_id", name=op.f("pk_pending_bills")
        ),
    )
    op.create_index(
        op.f("ix_pending_bills_transaction_id"), "pending_bills", ["transaction_id"], unique=False
    )
    op.create_table(
        "qr_refunds",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("partner_reference", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["transactions.id"],
            name=op.f("fk_qr_refunds_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_qr_refunds_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("payment_id", "partner_reference", name=op.f("pk_qr_refunds")),
        info={"append_only": True},
    )
    op.create_table(
        "support_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "not_received",
                "wrong_amount",
                "charged_twice",
                "not_recognized",
                "other",
                name="supportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_support_cases_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_support_cases_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_cases")),
    )
    op.create_index(
        op.f("ix_support_cases_customer_id_created_at_id"),
        "support_cases",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_cases_transaction_id"), "support_cases", ["transaction_id"], unique=False
    )
    op.create_table(
        "zakat_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.BigInteger(), nullable=False),
        sa.Column(
            "basis",
            sa.Enum("wealth", "income", name="zakatbasis", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("assets", sa.BigInteger(), nullable=False),
        sa.Column("nisab", sa.BigInteger(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("paid_tx_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_zakat_records_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_zakat_records_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["paid_tx_id"],
            ["transactions.id"],
            name=op.f("fk_zakat_records_paid_tx_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zakat_records")),
        sa.UniqueConstraint("paid_tx_id", name=op.f("uq_zakat_records_paid_tx_id")),
        info={"append_only": True},
    )
    op.create_index(
        op.f("ix_zakat_records_customer_id_year_created_at_id"),
        "zakat_records",
        ["customer_id", "year", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "pawn_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("pawn_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "loan",
                "storage_fee",
                "admin_fee",
                "admin_fee_payment",
                "storage_fee_payment",
                "loan_payment",
                "sale",
                "surplus",
                name="pawnentrykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entry_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("period_end", sa.Date(), nullable=True),
        sa.Column("appraised_value", sa.BigInteger(), nullable=True),
        sa.Column("storage_fee_rate", sa.Numeric(precision=7, scale=6), nullable=True),
        sa.ForeignKeyConstraint(["pawn_id"], ["pawns.id"], name=op.f("fk_pawn_entries_pawn_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_pawn_entries_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pawn_entries")),
        info={"append_only": True},
    )
    op.create_index(op.f("ix_pawn_entries_pawn_id"), "pawn_entries", ["pawn_id"], unique=False)
    for name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER {name}_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON {name} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification()"
        )
