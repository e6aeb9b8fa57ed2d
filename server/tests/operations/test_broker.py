PHONE = "+6281200001111"


def test_job_completes_the_work_when_the_broker_is_down(
    app, client, run_jobs, list_messages, monkeypatch
):
    def refuse_task(*_, **__):
        raise ConnectionError

    monkeypatch.setattr(app.extensions["celery"].tasks["run_row_task"], "apply_async", refuse_task)
    response = client.post("/sign-ins", json={"phone": PHONE, "deviceId": "first-device-0000"})
    assert (response.status_code, list_messages(PHONE)) == (200, [])

    run_jobs("deliver_due_otps")

    assert len(list_messages(PHONE)) == 1
