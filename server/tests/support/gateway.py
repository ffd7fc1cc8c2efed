"""A loopback HTTP server that records requests."""

import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace


class RecordingHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(
            SimpleNamespace(method=self.command, path=self.path, headers=self.headers, body=body)
        )
        self.server.response_event.wait()
        self.send_response(self.server.status_code)
        self.end_headers()

    def do_POST(self):
        self.do_GET()


class RecordingGateway(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RecordingHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.status_code = 200
        self.response_event = threading.Event()
        self.response_event.set()
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def close(self):
        self.response_event.set()
        self.shutdown()
        self.server_close()
