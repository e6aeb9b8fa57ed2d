def mask_phone_number(phone: str) -> str:
    national_number = "0" + phone.removeprefix("+62")
    return f"{national_number[:4]} •••• {national_number[-3:]}"


def mask_email_address(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[:2]}•••@{domain}"


def mask_national_id(national_id: str) -> str:
    return f"{national_id[:4]} •••• •••• {national_id[-4:]}"


def mask_customer_name(name: str) -> str:
    """Keep the first word and later initials; of a single word, keep the first half."""
    first_word, *other_words = name.split() or [""]
    if not other_words:
        return first_word[: (len(first_word) + 1) // 2].ljust(len(first_word), "*")
    return " ".join([first_word, *(word[0].ljust(len(word), "*") for word in other_words)])
