{{template "header"}}
<h1 style="margin:0 0 16px;font-size:22px">Hello {{.Member.DisplayName}},</h1>
<p style="margin:0 0 16px"><strong>{{.Inviter}}</strong> invited you to run shows with Setcall.</p>
<ol style="margin:0 0 16px;padding:16px 16px 16px 40px;border-radius:12px;background:#f2f1ee;line-height:1.8">
<li>Open the Setcall app and tap <strong>Sign in</strong>.</li>
<li>Enter <strong>{{.Member.Email}}</strong>.</li>
<li>Enter the six-digit code that we send you.</li>
</ol>
<p style="margin:0;color:#5c606b;font-size:14px">There is no password. If you do not have the app, ask your organization admin.</p>
{{template "footer"}}
