// Who gets what from a well-formed request. Written from the roles' duties, not from the code.
// A new route needs a row here and, unless it takes nothing, a sample in requests.ts.
//
//   crew: on the job in question     idle: crew, but not on it     gone: a deactivated admin
//   fresh: has no company yet        rival: another company's admin
const TABLE = `
                                          admin sales service dispatch crew idle rival fresh gone nobody
GET    /health                              200   200   200     200    200  200   200   200  200   200
GET    /server                              200   200   200     200    200  200   200   200  200   200
GET    /time-zones                          200   200   200     200    200  200   200   200  200   200
POST   /auth/register                       200   200   200     200    200  200   200   200  200   200
POST   /auth/verify                         200   200   200     200    200  200   200   200  200   200
POST   /auth/login                          200   200   200     200    200  200   200   200  401   401
POST   /auth/accept-invite                  200   200   200     200    200  200   200   200  200   200
POST   /auth/forgot                         200   200   200     200    200  200   200   200  200   200
POST   /auth/reset                          200   200   200     200    200  200   200   200  200   200
POST   /auth/logout                         200   200   200     200    200  200   200   200  401   401
GET    /me                                  200   200   200     200    200  200   200   200  401   401
PATCH  /me                                  200   200   200     200    200  200   200   200  401   401
POST   /me/password                         200   200   200     200    200  200   200   200  401   401
POST   /companies                           409   409   409     409    409  409   409   201  401   401

GET    /company                             200   200   200     200    200  200   200   403  401   401
PATCH  /company                             200   403   403     403    403  403   200   403  401   401
GET    /rates                               200   200   403     403    403  403   200   403  401   401
PATCH  /rates                               200   403   403     403    403  403   200   403  401   401
GET    /cube-sheet                          200   200   200     200    200  200   200   403  401   401
PATCH  /cube-sheet                          200   403   403     403    403  403   200   403  401   401
GET    /audit                               200   403   403     403    403  403   200   403  401   401
GET    /users                               200   200   200     200    200  200   200   403  401   401
PATCH  /users/{id}                          200   403   403     403    403  403   404   403  401   401
POST   /users/helpers                       201   403   403     403    403  403   201   403  401   401
POST   /users/invite                        200   403   403     403    403  403   200   403  401   401
GET    /invitations                         200   403   403     403    403  403   200   403  401   401
DELETE /invitations/{id}                    200   403   403     403    403  403   404   403  401   401
GET    /users/{id}/sessions                 200   403   403     403    200  403   404   403  401   401
DELETE /users/{id}/sessions/{sessionId}     200   403   403     403    200  403   404   403  401   401
GET    /trucks                              200   200   200     200    200  200   200   403  401   401
POST   /trucks                              201   403   403     403    403  403   201   403  401   401
GET    /trucks/{id}                         200   200   200     200    200  200   404   403  401   401
PATCH  /trucks/{id}                         200   403   403     403    403  403   404   403  401   401

GET    /customers                           200   200   200     403    403  403   200   403  401   401
POST   /customers                           201   201   201     403    403  403   201   403  401   401
GET    /customers/{id}                      200   200   200     403    403  403   404   403  401   401
PATCH  /customers/{id}                      200   200   200     403    403  403   404   403  401   401
POST   /customers/import                    200   200   200     403    403  403   200   403  401   401
POST   /customers/import/preview            200   200   200     403    403  403   200   403  401   401
GET    /customers/import/progress           200   200   200     403    403  403   200   403  401   401

GET    /estimates                           200   200   200     403    403  403   200   403  401   401
POST   /estimates                           201   201   403     403    403  403   404   403  401   401
GET    /estimates/{id}                      200   200   200     403    403  403   404   403  401   401
PATCH  /estimates/{id}                      200   200   403     403    403  403   404   403  401   401
POST   /estimates/{id}/send                 200   200   403     403    403  403   404   403  401   401
POST   /estimates/{id}/decline              200   200   403     403    403  403   404   403  401   401
POST   /estimates/{id}/accept               200   200   403     403    403  403   404   403  401   401
GET    /pipeline                            200   200   200     403    403  403   200   403  401   401

GET    /jobs                                200   200   200     200    200  200   200   403  401   401
GET    /jobs/{id}                           200   200   200     200    200  403   404   403  401   401
PATCH  /jobs/{id}                           200   200   200     200    403  403   404   403  401   401
PATCH  /jobs/{id}:assignment                200   403   403     200    403  403   404   403  401   401
PATCH  /jobs/{id}:stale                     409   409   409     409    403  403   404   403  401   401
POST   /jobs/{id}/notes                     200   200   200     200    403  403   404   403  401   401
POST   /jobs/{id}/cancel                    200   200   200     200    403  403   404   403  401   401
POST   /jobs/{id}/deliver                   200   200   200     200    403  403   404   403  401   401
POST   /jobs/{id}/review                    200   403   200     200    403  403   404   403  401   401
POST   /jobs/{id}/entries                   403   403   403     403    200  403   404   403  401   401
POST   /jobs/{id}/media                     403   403   403     403    201  403   404   403  401   401
GET    /media/{id}                          200   403   200     403    200  403   404   403  401   401
GET    /media/{id}:thumbnail                200   403   200     403    200  403   404   403  401   401
GET    /media/{id}:identity                 200   403   200     403    200  403   404   403  401   401
GET    /media/{id}:identityThumbnail        200   403   200     403    200  403   404   403  401   401
POST   /jobs/{id}/copies                    200   403   200     403    403  403   404   403  401   401
GET    /jobs/{id}/evidence                  200   403   200     403    403  403   404   403  401   401

GET    /schedule                            200   200   200     200    403  403   200   403  401   401
GET    /schedule/coming                     200   403   403     200    403  403   200   403  401   401
GET    /time-off                            200   403   403     200    403  403   200   403  401   401
POST   /time-off                            201   403   403     201    403  403   404   403  401   401
DELETE /time-off/{id}                       200   403   403     200    403  403   404   403  401   401
GET    /loose-ends                          200   200   200     200    403  403   200   403  401   401
GET    /mails                               200   200   200     200    200  200   200   403  401   401
GET    /changes                             200   200   200     200    200  200   200   403  401   401

GET    /reports                             200   403   403     403    403  403   200   403  401   401
GET    /reports/{name}/export               200   403   403     403    403  403   200   403  401   401
GET    /customers/export                    200   403   403     403    403  403   200   403  401   401
GET    /estimates/export                    200   403   403     403    403  403   200   403  401   401
GET    /jobs/export                         200   403   403     403    403  403   200   403  401   401
GET    /company/export                      200   403   403     403    403  403   200   403  401   401
POST   /company/export/ticket               201   403   403     403    403  403   201   403  401   401
GET    /company/export/download             401   401   401     401    401  401   401   401  401   401
`;

const [callers, ...rows] = TABLE.split('\n')
  .filter(Boolean)
  .map((line) => line.trim().split(/\s+/));

/** `name` is the route and, after a colon, which of its cases. */
export const EXPECTED = rows.map(([method, path, ...statuses]) => ({
  name: `${method} ${path}`,
  route: `${method} ${path.split(':')[0]}`,
  statusFor: Object.fromEntries(callers.map((caller, at) => [caller, Number(statuses[at])])),
}));
