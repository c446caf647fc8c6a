package httpapi_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"setcall/server/internal/api"
	"setcall/server/internal/apierror"
	"setcall/server/internal/config"
	"setcall/server/internal/servertest"
)

const lineupCSV = "Artist,Stage,Start,End\nVelvet Arcade,Main,19:00,19:45\nSaint Cassette,Main,20:15,21:00\nDune Radio,Tent,23:30,00:30\n"

// importFixture is a member with an empty show that has the stage "Main".
type importFixture struct {
	server   *servertest.Server
	member   servertest.Member
	showPath string
}

func createImportFixture(t *testing.T) importFixture {
	server := servertest.Start(t)
	member := server.SignInNewMember(t)
	return importFixture{server, member, "/shows/" + member.CreateShow(t, "Main").Show.ID.String()}
}

// uploadFile sends content as pasted rows when fileName is empty.
func (f importFixture) uploadFile(t *testing.T, fileName, content string) servertest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if fileName == "" {
		require.NoError(t, form.WriteField("file", content))
	} else {
		part, err := form.CreateFormFile("file", fileName)
		require.NoError(t, err)
		_, err = part.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return f.member.SendBytes(t, "POST", f.showPath+"/imports", form.FormDataContentType(), body.Bytes())
}

func (f importFixture) previewFile(t *testing.T, content string) api.ImportPreview {
	return servertest.Decode[api.ImportPreview](t, f.uploadFile(t, "final%20lineup.csv", content), http.StatusCreated)
}

func (f importFixture) applyPreview(t *testing.T, preview api.ImportPreview) servertest.Response {
	return f.member.Send(t, "POST", fmt.Sprintf("%s/imports/%s/apply", f.showPath, preview.ImportID), servertest.JSON{"deleteMissingSets": true})
}

func (f importFixture) importFile(t *testing.T, content string) api.Snapshot {
	return servertest.Decode[api.Snapshot](t, f.applyPreview(t, f.previewFile(t, content)), http.StatusOK)
}

// listArtists returns the artists of each stage in order.
func (f importFixture) listArtists(t *testing.T) map[string][]string {
	artists := map[string][]string{}
	for _, stage := range servertest.Decode[api.Snapshot](t, f.member.Send(t, "GET", f.showPath+"/snapshot", nil), http.StatusOK).Stages {
		artists[stage.Name] = nil
		for _, set := range stage.Sets {
			artists[stage.Name] = append(artists[stage.Name], set.Artist)
		}
	}
	return artists
}

var lineupArtists = map[string][]string{"Main": {"Velvet Arcade", "Saint Cassette"}, "Tent": {"Dune Radio"}}

func TestAnImportPreviewChangesNothing(t *testing.T) {
	fixture := createImportFixture(t)

	preview := fixture.previewFile(t, lineupCSV)

	assert.Equal(t, "2030-07-05T18:00:00.000Z", preview.Rows[0].PlannedStart.String())
	assert.Equal(t, map[string][]string{"Main": nil}, fixture.listArtists(t))
}

func TestPastedRowsNeedNoFileName(t *testing.T) {
	fixture := createImportFixture(t)

	preview := servertest.Decode[api.ImportPreview](t, fixture.uploadFile(t, "", lineupCSV), http.StatusCreated)

	assert.Len(t, preview.Rows, 3)
}

func TestAnUploadIsStoredUnderItsImportID(t *testing.T) {
	fixture := createImportFixture(t)

	preview := servertest.Decode[api.ImportPreview](t, fixture.uploadFile(t, "../lineup.csv", lineupCSV), http.StatusCreated)

	entries, err := os.ReadDir(fixture.server.Settings.UploadDirectory)
	require.NoError(t, err)
	require.Len(t, entries, 1)
	assert.Equal(t, preview.ImportID.String()+".upload", entries[0].Name())
}

func TestAnImportAppliesOnAnotherServerProcess(t *testing.T) {
	fixture := createImportFixture(t)
	preview := fixture.previewFile(t, lineupCSV)
	peer := fixture.server.StartPeer(t, func(settings *config.Server) { settings.UploadDirectory = t.TempDir() })
	fixture.member.Client = peer.NewClient(fixture.member.Token)

	fixture.applyPreview(t, preview).RequireStatus(t, http.StatusOK)

	assert.Equal(t, lineupArtists, fixture.listArtists(t))
}

func TestConcurrentAppliesOfOneImportMakeNoDuplicates(t *testing.T) {
	fixture := createImportFixture(t)
	preview := fixture.previewFile(t, lineupCSV)

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, fixture.applyPreview(t, preview).Status) })
	}
	requests.Wait()

	assert.Equal(t, lineupArtists, fixture.listArtists(t))
}

func TestARevisionMovesAddsAndDeletesSets(t *testing.T) {
	fixture := createImportFixture(t)
	fixture.importFile(t, lineupCSV)

	fixture.importFile(t, "Artist,Stage,Time\nDune Radio,Main,18:00-18:30\nSaint Cassette,Main,20:15-21:00\nHalcyon,Tent,22:00-23:00")

	assert.Equal(t, map[string][]string{"Main": {"Dune Radio", "Saint Cassette"}, "Tent": {"Halcyon"}}, fixture.listArtists(t))
}

func TestAnImportRaisesOnlyTheRevisionsOfTouchedStages(t *testing.T) {
	fixture := createImportFixture(t)
	before := fixture.importFile(t, lineupCSV)

	after := fixture.importFile(t, strings.Replace(lineupCSV, "23:30", "23:45", 1))

	assert.Equal(t, before.Stages[0].Revision, after.Stages[0].Revision)
	assert.Equal(t, before.Stages[1].Revision+1, after.Stages[1].Revision)
}

func TestAnImportIsStaleAfterAnotherOne(t *testing.T) {
	fixture := createImportFixture(t)
	preview := fixture.previewFile(t, lineupCSV)
	fixture.importFile(t, lineupCSV)

	fixture.applyPreview(t, preview).RequireError(t, apierror.Stale)
}

func TestAnExpiredImportIsNotFound(t *testing.T) {
	fixture := createImportFixture(t)
	preview := fixture.previewFile(t, lineupCSV)
	require.NoError(t, fixture.server.Store.DeleteImports(t.Context(), time.Now().Add(time.Hour)))

	fixture.applyPreview(t, preview).RequireError(t, apierror.NotFound)
}

func TestAnUploadPastTheLimitNamesTheLimit(t *testing.T) {
	fixture := createImportFixture(t)

	body := fixture.uploadFile(t, "lineup.csv", strings.Repeat("a", 5<<20+200<<10)).RequireError(t, apierror.TooLarge)

	assert.Contains(t, body.Message, "5 MiB")
}

func TestAnUploadWithoutAFileIsRefused(t *testing.T) {
	fixture := createImportFixture(t)

	response := fixture.member.SendBytes(t, "POST", fixture.showPath+"/imports", "multipart/form-data; boundary=b", []byte("--b--\r\n"))

	assert.Equal(t, new("file"), response.RequireError(t, apierror.InvalidInput).Field)
}

func TestAnotherOrganizationCannotImportOrReport(t *testing.T) {
	fixture := createImportFixture(t)
	preview := fixture.previewFile(t, lineupCSV)
	fixture.member = fixture.server.SignInNewMember(t)

	fixture.uploadFile(t, "lineup.csv", lineupCSV).RequireError(t, apierror.NotFound)
	fixture.applyPreview(t, preview).RequireError(t, apierror.NotFound)
	for _, path := range []string{"/activity", "/report", "/report.csv", "/order.csv"} {
		fixture.member.Send(t, "GET", fixture.showPath+path, nil).RequireError(t, apierror.NotFound)
	}
}

func TestAnExportedOrderPreviewsAsUnchanged(t *testing.T) {
	fixture := createImportFixture(t)
	fixture.importFile(t, lineupCSV)

	preview := fixture.previewFile(t, string(fixture.member.Send(t, "GET", fixture.showPath+"/order.csv", nil).Body))

	require.Len(t, preview.Rows, 3)
	for _, row := range preview.Rows {
		assert.Equal(t, api.ImportChangeUnchanged, row.Change)
	}
}
