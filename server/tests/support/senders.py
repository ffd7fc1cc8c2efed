import re

from aangan.core.sms import SmsUnavailableError


class RecordingSmsSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    def send_sms(self, phone, message):
        if not self.is_available:
            raise SmsUnavailableError("test gateway is unavailable")
        self.messages.append((phone, message))

    def get_last_code(self):
        return re.search("[0-9]{6}", self.messages[-1][1])[0]
