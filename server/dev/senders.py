"""Stand-ins for the operator's gateways."""


class ConsoleSmsSender:
    def send_sms(self, phone: str, message: str) -> None:
        print(f"SMS to {phone}: {message}", flush=True)
