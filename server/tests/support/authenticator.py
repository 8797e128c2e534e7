import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

from dev.production import PUBLIC_URL

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
CREDENTIAL_DATA_FLAG = 0x40


class SoftwareAuthenticator:
    """A WebAuthn authenticator that holds one ES256 passkey and makes real signatures."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = PUBLIC_URL
        self.verifies_user = True
        self.user_handle = None

    def create_credential(self, challenge):
        options = challenge["options"]
        self.user_handle = options["user"]["id"]
        aaguid = bytes(16)
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], CREDENTIAL_DATA_FLAG)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + self._encode_cose_public_key()
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        return self._build_verification(
            challenge,
            clientDataJSON=bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(attestation),
        )

    def create_assertion(self, challenge):
        options = challenge["options"]
        authenticator_data = self._build_authenticator_data(options["rpId"])
        client_data = self._build_client_data("webauthn.get", options)
        signature = self.private_key.sign(
            authenticator_data + hashlib.sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self._build_verification(
            challenge,
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(authenticator_data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def _encode_cose_public_key(self):
        point = self.private_key.public_key().public_numbers()
        return encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})

    def _build_authenticator_data(self, rp_id, flags=0):
        flags |= USER_PRESENT_FLAG | (USER_VERIFIED_FLAG if self.verifies_user else 0)
        # Synced passkeys always report a signature count of 0.
        sign_count = bytes(4)
        return hashlib.sha256(rp_id.encode()).digest() + bytes([flags]) + sign_count

    def _build_client_data(self, ceremony, options):
        data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def _build_verification(self, challenge, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        credential = {"id": encoded_id, "rawId": encoded_id, "type": "public-key"}
        return {
            "challengeId": challenge["challengeId"],
            "credential": {**credential, "response": response},
        }


def register_passkey(learner, authenticator):
    challenge = learner.post_json("/passkeys/challenge")
    return learner.post("/passkeys", json=authenticator.create_credential(challenge))
