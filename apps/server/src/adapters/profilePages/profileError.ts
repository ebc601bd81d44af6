/** Why a page gave nothing, in words that its artist can act on. */
export class ProfileError extends Error {}
