import asyncio
import time
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI, Request
from jwt.algorithms import ECAlgorithm

GRANT = {
    "code": "authorization-code",
    "codeVerifier": "v" * 43,
    "redirectUri": "com.corporatesafetyalert.app://auth/callback",
    "nonce": "expected-nonce",
}


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


class FakeProvider:
    """An OpenID Connect provider that issues whatever a test sets, invalid tokens included."""

    def __init__(self):
        # The server caches discovery by issuer, and a later test can get the same port.
        self.path = f"/{uuid4().hex}"
        self.issuer = None
        # A value of None removes the claim.
        self.claim_overrides = {}
        self.metadata_overrides = {}
        self.token_response = None
        self.token_requests = []
        self.discovery_count = 0
        self.responses_enabled = asyncio.Event()
        self.responses_enabled.set()
        self.rotate_key()

        self.app = FastAPI()
        self.app.get(f"{self.path}/.well-known/openid-configuration")(self.get_metadata)
        self.app.get(f"{self.path}/keys")(self.get_keys)
        self.app.post(f"{self.path}/token")(self.issue_tokens)

    def rotate_key(self):
        self.signing_key = generate_private_key()
        public_key = ECAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
        self.published_key = {**public_key, "kid": uuid4().hex}

    def build_claims(self):
        claims = {
            "iss": self.issuer,
            "aud": "safety-alert",
            "sub": "subject-1",
            "iat": int(time.time()),
            "exp": int(time.time()) + 300,
            "nonce": GRANT["nonce"],
            "name": "Mei Chen",
            "email": "Mei.Chen@example.com",
            **self.claim_overrides,
        }
        return {name: value for name, value in claims.items() if value is not None}

    async def get_metadata(self):
        self.discovery_count += 1
        await self.responses_enabled.wait()
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/keys",
            **self.metadata_overrides,
        }

    async def get_keys(self):
        return {"keys": [self.published_key]}

    async def issue_tokens(self, request: Request):
        form = dict(await request.form())
        self.token_requests.append({"form": form, "headers": request.headers})
        await self.responses_enabled.wait()
        headers = {"kid": self.published_key["kid"]}
        key = jwt.Key.load(self.signing_key, "ES256")
        id_token = jwt.encode(self.build_claims(), key, "ES256", headers)
        return self.token_response or {"id_token": id_token}
