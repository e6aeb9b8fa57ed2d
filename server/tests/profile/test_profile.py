def test_cached_profile_holds_no_national_id(customer):
    assert customer.national_id not in customer.get("/profile").text


def test_personal_data_masks_the_national_id(create_customer):
    customer = create_customer(national_id="3174015708900001")

    assert customer.get("/profile/personal-data").json["maskedNationalId"] == "3174 •••• •••• 0001"


def test_signed_in_device_is_named(customer):
    assert customer.get("/profile/device").json["deviceName"] == "Test phone"


def test_language_applies_to_security_notices(customer, list_messages):
    customer.put("/profile/language", language="en")
    customer.put("/pin", pin=customer.pin, newPin="975310")

    assert "Your PIN was changed" in list_messages(customer.phone)[-1]
