from concurrent.futures import ThreadPoolExecutor

PASSWORD = "test-password"


def get_body(response):
    """Return the JSON of a response that must have succeeded."""
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response):
    """Return the status and code of a refusal, such as `(404, "not_found")`."""
    return response.status_code, response.json().get("code")


def get_ids(records):
    return [record["id"] for record in records]


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


class ApiUser:
    """A user who is signed in on one device. Request methods return the raw response."""

    def __init__(self, client, email, password=PASSWORD):
        self.client = client
        self.email = email
        self.log_in(password)

    def log_in(self, password=PASSWORD):
        self.tokens = get_body(log_in(self.client, self.email, password))
        self.id = self.tokens["userId"]

    def send_request(self, method, path, *, idempotency_key=None, **options):
        headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.send_request("GET", path, params=params)

    def post(self, path, body=None, **options):
        return self.send_request("POST", path, json=body, **options)

    def patch(self, path, body, **options):
        return self.send_request("PATCH", path, json=body, **options)

    def delete(self, path, **options):
        return self.send_request("DELETE", path, **options)

    def upload(self, content, key=None, **options):
        files = {"file": ("upload", content)}
        data = {"key": key} if key else {}
        return self.send_request("POST", "/media", files=files, data=data, **options)
