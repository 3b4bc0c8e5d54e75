import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { jwtVerify } from "jose";

import {
  createLocalIdentity,
  LOCAL_AUDIENCE,
} from "@edgeball/dev-server/local-identity";

/** Apple's keys, token and revoke endpoints on loopback, as its REST API documents them. */
export async function startAppleMock() {
  const local = await createLocalIdentity();
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const app = {
    bundleId: LOCAL_AUDIENCE.apple,
    teamId: "TEAM123456",
    keyId: "KEY1234567",
    privateKey,
  };
  const mock = { local, app, isDown: false };

  const isClient = (form) =>
    jwtVerify(form.get("client_secret"), publicKey, {
      algorithms: ["ES256"],
      issuer: app.teamId,
      subject: app.bundleId,
      audience: "https://appleid.apple.com",
      requiredClaims: ["iat", "exp"],
    }).then(
      ({ protectedHeader }) =>
        protectedHeader.kid === app.keyId &&
        form.get("client_id") === app.bundleId,
      () => false,
    );

  async function answer(request) {
    if (request.url === "/auth/keys") return local.publicKeys;
    const form = new URLSearchParams(await text(request));
    if (
      !request.headers["content-type"].startsWith(
        "application/x-www-form-urlencoded",
      )
    )
      throw new Error("invalid_request");
    if (!(await isClient(form))) throw new Error("invalid_client");
    if (request.url === "/auth/revoke")
      return local.providers.apple.revoke(form.get("token"));
    if (
      request.url !== "/auth/token" ||
      form.get("grant_type") !== "authorization_code"
    )
      throw new Error("unsupported_grant_type");

    const { subject, refreshToken } = await local.providers.apple.redeem(
      form.get("code"),
    );
    return {
      access_token: "unused",
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: (await local.apple("", { sub: subject })).idToken,
    };
  }

  const server = createServer((request, response) => {
    if (mock.isDown) return response.writeHead(503).end("<h1>Unavailable</h1>");
    answer(request).then(
      (body) => response.end(JSON.stringify(body)),
      ({ message }) =>
        response.writeHead(400).end(JSON.stringify({ error: message })),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  });
}
