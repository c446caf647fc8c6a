<h1 style="margin:0 0 16px;font-size:22px">Hello ${displayName},</h1>
<p style="margin:0 0 16px"><strong>${inviter}</strong> invited you to run shows with Setcall.</p>
<ol style="margin:0 0 16px;padding:16px 16px 16px 40px;border-radius:12px;background:#e9edf6;line-height:1.8">
<li>Open the Setcall app and tap <strong>Sign in</strong>.</li>
<li>Enter <strong>${email}</strong>.</li>
<li>Enter the six-digit code that we send you.</li>
</ol>
<p style="margin:0;color:#4f596d;font-size:14px">There is no password. If you do not have the app, ask your organization admin.</p>
