import type { JWTVerifyGetKey } from "jose";

export interface IdentityIssuer {
  /** The client ids that a token may be meant for. */
  audience: string[];
  /** Finds the public key that signed a token. */
  keys: JWTVerifyGetKey;
}

/** Apple wants an app's access revoked when the account is deleted, and that takes a refresh token. */
export interface AppleAccess {
  redeem(
    authorizationCode: string,
  ): Promise<{ subject: string | undefined; refreshToken: string }>;
  revoke(refreshToken: string): Promise<void>;
}

/** A provider that is left out is not offered. */
export interface IdentityProviders {
  apple?: IdentityIssuer & AppleAccess;
  google?: IdentityIssuer;
}
