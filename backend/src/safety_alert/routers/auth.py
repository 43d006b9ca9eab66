from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse

from safety_alert.routers.dependencies import CurrentRuntime, RequestTransaction
from safety_alert.schemas.accounts import (
    RefreshTokenRequest,
    SessionResponse,
    SsoRequest,
    TokenPair,
)
from safety_alert.services import sessions, sso

router = APIRouter(prefix="/auth", tags=["account"])


@router.post("/sso")
async def sign_in_user(
    request: Request, transaction: RequestTransaction, grant: SsoRequest
) -> SessionResponse:
    """Exchange the identity provider's authorization code for a session."""
    client_address = request.client.host if request.client else None
    return await sso.sign_in_user(transaction, grant, client_address)


@router.post("/refresh")
async def refresh_session(runtime: CurrentRuntime, body: RefreshTokenRequest) -> TokenPair:
    """Rotate the tokens. Only a 401 means that the session has ended."""
    return await sessions.refresh_session(runtime, body.refresh_token)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def end_session(transaction: RequestTransaction, body: RefreshTokenRequest) -> None:
    """End the session with its sockets and push token, and revoke the user's shares."""
    await sessions.end_session(transaction, body.refresh_token)


@router.get("/callback", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def forward_sso_callback(
    code: str | None = None, state: str | None = None, error: str | None = None
) -> RedirectResponse:
    """Forward the response of a provider that requires an HTTPS redirect URI to the app."""
    parameters = {"code": code, "state": state, "error": error}
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return RedirectResponse(f"{sso.APP_REDIRECT_URI}?{query}", HTTPStatus.FOUND)
