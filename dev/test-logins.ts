export const LOCAL_CLIENT_ID = 'billwren-local';

/** The local identity provider offers these, and accepts any other address that is typed in. */
export const TEST_LOGINS = ['owner@example.com', 'second-owner@example.com'];
